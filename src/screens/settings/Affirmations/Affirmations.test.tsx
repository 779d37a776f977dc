import {screen} from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressControl,
} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {accountSlice} from '../../../store/account/accountSlice';
import {Affirmations} from './Affirmations';

function renderAffirmations(rowCount: number, flaggedCount = 5) {
  const affirmations = Array.from({length: rowCount}, (_, order) => ({
    id: `row-${order}`,
    text: `Line ${order + 1}`,
    showInWidget: order < flaggedCount,
    order,
  }));
  return renderRoute('Affirmations', Affirmations, {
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

  await pressControl('switch', 'Show on widget: Line 6');

  expect(await screen.findByText(/The widget holds 5/)).toBeOnTheScreen();
});

test('a list of 50 takes no more', async () => {
  await renderAffirmations(50);

  expect(screen.queryByText('Add an affirmation')).toBeNull();
});

test('a sixth flag from another device shows as off', async () => {
  await renderAffirmations(6, 6);

  expect(
    screen.getByRole('switch', {name: 'Show on widget: Line 6'}),
  ).not.toBeChecked();
});

test('a list that two devices took to 52 says how many to delete', async () => {
  await renderAffirmations(52);

  expect(screen.getByText(/Delete 3 to add another/)).toBeOnTheScreen();
});

test('an affirmation of 141 characters is refused', async () => {
  await submitAffirmation('a'.repeat(141));

  expect(
    await screen.findByText(/Keep this to 140 characters/),
  ).toBeOnTheScreen();
});

test('a new affirmation is screened', async () => {
  serveFunctions({
    screenTexts: () => ({
      verdict: 'refuse',
      safetyCategory: 'medical_claim',
      lineIndex: 0,
    }),
  });

  await submitAffirmation('I no longer need my insulin.');

  expect(
    await screen.findByText('Sotto can’t treat a condition'),
  ).toBeOnTheScreen();
});

test('text that failed to save is there when the editor reopens', async () => {
  await submitAffirmation('I rest\nwhen I need to.');
  await screen.findByText(/We couldn’t reach Sotto/);

  await pressButton('Dismiss');
  await pressButton('Add an affirmation');

  await screen.findByText('New affirmation');
  expect(screen.getByLabelText('Affirmation')).toHaveDisplayValue(
    'I rest when I need to.',
  );
});

test('the widget preview shows a flagged affirmation', async () => {
  await renderAffirmations(1);

  expect(screen.getByLabelText('Widget preview: Line 1')).toBeOnTheScreen();
});
