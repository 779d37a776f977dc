import {fireEventAsync, screen} from '@testing-library/react-native';

import {
  enterText,
  findText,
  pressButton,
  renderAccountScreen,
} from '../../../../dev/testing/app/account';
import {answerFunctionCalls} from '../../../../dev/testing/app/answerFunctionCalls';
import {accountSlice} from '../../../store/account/accountSlice';
import {Affirmations} from './Affirmations';

afterEach(() => jest.restoreAllMocks());

function renderAffirmations(rowCount: number) {
  const affirmations = Array.from({length: rowCount}, (_, order) => ({
    id: `row-${order}`,
    text: `Line ${order + 1}`,
    showInWidget: order < 5,
    order,
  }));
  return renderAccountScreen('Affirmations', Affirmations, {
    actions: [accountSlice.actions.setAffirmations(affirmations)],
  });
}

async function submitAffirmation(text: string) {
  await renderAffirmations(0);
  await pressButton('Add an affirmation');
  await enterText('Affirmation', text);
  await pressButton('Save');
}

test('a sixth affirmation cannot be flagged for the widget', async () => {
  await renderAffirmations(6);

  await fireEventAsync.press(
    screen.getByRole('switch', {name: 'Show on widget: Line 6'}),
  );

  expect(await findText(/The widget holds 5/)).toBeOnTheScreen();
});

test('a list of 50 takes no more', async () => {
  await renderAffirmations(50);

  expect(screen.queryByText('Add an affirmation')).toBeNull();
});

test('an affirmation of 141 characters is refused', async () => {
  await submitAffirmation('a'.repeat(141));

  expect(await findText(/Keep this to 140 characters/)).toBeOnTheScreen();
});

test('a new affirmation is screened', async () => {
  answerFunctionCalls({
    result: {verdict: 'refuse', safetyCategory: 'medical_claim', lineIndex: 0},
  });

  await submitAffirmation('I no longer need my insulin.');

  expect(await findText('Sotto can’t treat a condition')).toBeOnTheScreen();
});

test('text that failed to save is there when the editor reopens', async () => {
  await submitAffirmation('I rest\nwhen I need to.');
  await findText(/We couldn’t reach Sotto/);

  await pressButton('Dismiss');
  await pressButton('Add an affirmation');

  await findText('New affirmation');
  expect(screen.getByLabelText('Affirmation')).toHaveDisplayValue(
    'I rest when I need to.',
  );
});

test('the widget preview shows a flagged affirmation', async () => {
  await renderAffirmations(1);

  expect(screen.getByLabelText('Widget preview: Line 1')).toBeOnTheScreen();
});
