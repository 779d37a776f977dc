import {findScriptProblem} from './scriptProblems';

const SESSION = {
  modality: 'meditation',
  style: 'calm',
  ending: null,
  lengthMin: 5,
} as const;
const LINE = {line: 'Let the chair take your weight.'};

test('an ordinary script has no problem', () => {
  expect(
    findScriptProblem([LINE, {line: 'I saved $1,200 🎉'}], SESSION),
  ).toBeNull();
});

test.each([
  ['rest '.repeat(81), /^Line 2 is over 400 characters/],
  ['你好', /can’t say line 2/],
])('a bad line is named (case %#)', (line, expectedMessage) => {
  expect(findScriptProblem([LINE, {line}], SESSION)).toEqual({
    lineIndex: 1,
    message: expect.stringMatching(expectedMessage),
  });
});

test('a script too long for its session states both lengths', () => {
  expect(findScriptProblem(Array(200).fill(LINE), SESSION)?.message).toMatch(
    /needs about 1\d minutes, and the session has 5\./,
  );
});

test('an empty script asks for a line', () => {
  expect(findScriptProblem([], SESSION)).toEqual({
    message: 'A script needs at least one line.',
  });
});
