import {scriptLineSchema} from '@sotto/domain/scripts';
import fc from 'fast-check';

import {
  addLine,
  closeLine,
  deleteOpenLine,
  type EditorState,
  openLine,
  undoDeletion,
} from './scriptEditing';

const INITIAL_STATE: EditorState = {
  script: [
    {line: 'Settle in.', stage: 'Arriving'},
    {
      line: 'You speak up in meetings.',
      stage: 'Becoming',
      userPhrases: ['speak up', 'in meetings'],
    },
    {line: 'Chin. This worry.', stage: 'Tapping', tapPoint: 'chin'},
  ],
  lineEdit: null,
  deletion: null,
};

function typeText(state: EditorState, text: string): EditorState {
  return {...state, lineEdit: state.lineEdit && {...state.lineEdit, text}};
}

function editLine(lineIndex: number, text: string) {
  return closeLine(typeText(openLine(INITIAL_STATE, lineIndex), text));
}

test('an edit keeps the highlights that are still in the line', () => {
  expect(editLine(1, 'You speak up at home.').script[1].userPhrases).toEqual([
    'speak up',
  ]);
});

test('an edited tapping line keeps its point', () => {
  expect(editLine(2, 'Chin. This dread.').script[2].tapPoint).toBe('chin');
});

test('pasted line breaks become spaces', () => {
  expect(editLine(0, ' Settle\n\nright in. ').script[0].line).toBe(
    'Settle right in.',
  );
});

test('a cleared line is deleted, and undo restores its text', () => {
  const state = editLine(1, '  ');

  expect(state.script).toHaveLength(2);
  expect(undoDeletion(state).script).toEqual(INITIAL_STATE.script);
});

test("an added line joins the stage above and counts as the user's words", () => {
  const state = closeLine(
    typeText(addLine(openLine(INITIAL_STATE, 0)), 'I am here.'),
  );

  expect(state.script[1]).toEqual({
    line: 'I am here.',
    stage: 'Arriving',
    userPhrases: ['I am here.'],
  });
});

test('an added line that stays blank leaves no trace', () => {
  expect(closeLine(addLine(INITIAL_STATE))).toEqual(INITIAL_STATE);
});

test('opening a line below a blank one opens the line that was tapped', () => {
  const state = openLine(addLine(openLine(INITIAL_STATE, 0)), 3);

  expect(state.lineEdit).toEqual({lineIndex: 2, text: 'Chin. This worry.'});
});

test('any sequence of edits ends with valid lines', () => {
  const operationArbitrary = fc.oneof(
    fc.constantFrom(addLine, closeLine, deleteOpenLine, undoDeletion),
    fc.string().map(text => (state: EditorState) => typeText(state, text)),
    fc
      .nat()
      .map(
        index => (state: EditorState) =>
          state.script.length > 0
            ? openLine(state, index % state.script.length)
            : state,
      ),
  );

  fc.assert(
    fc.property(fc.array(operationArbitrary, {minLength: 20}), operations => {
      const state = operations.reduce(
        (currentState, operate) => operate(currentState),
        INITIAL_STATE,
      );
      return closeLine(state).script.every(
        line => scriptLineSchema.safeParse(line).success,
      );
    }),
    {seed: 1},
  );
});
