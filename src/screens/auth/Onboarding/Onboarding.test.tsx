import {screen} from '@testing-library/react-native';

import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {
  enterText,
  pressButton,
  submitBirthDate,
} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';
import {accountSlice} from '../../../store/account/accountSlice';
import {Onboarding} from './Onboarding';

const FOCUS = 'I want to speak up in meetings.';
const DRAFTED_TEXTS = ['I speak.', 'I listen.', 'I pause.'];

beforeEach(() => answerWithVerdict('allow', null));

function answerWithVerdict(verdict: string, safetyCategory: string | null) {
  serveFunctions({
    draftAffirmations: () => ({
      verdict,
      safetyCategory,
      affirmations: DRAFTED_TEXTS,
    }),
    screenTexts: () => ({verdict, safetyCategory, lineIndex: 1}),
  });
}

function renderOnboarding(services = createTestServices()) {
  return renderRoute('Onboarding', Onboarding, {
    services,
    actions: [accountSlice.actions.setProfile(null)],
  });
}

async function submitFocus(focus = FOCUS) {
  const {services} = await renderOnboarding();
  await submitBirthDate('1990-04-12');
  await enterText('Your focus', focus);
  await pressButton('Continue');
  return services;
}

test('a minor who signed in without the age gate is refused', async () => {
  await renderOnboarding();

  await submitBirthDate('2012-01-01');
  await pressButton('Yes, that’s right');

  expect(await screen.findByText('Sotto is for adults')).toBeOnTheScreen();
});

test.each([
  [9, 'Write at least 10 characters.'],
  [501, 'Keep this to 500 characters or fewer.'],
])(
  'a focus of %i characters is kept and refused',
  async (characterCount, message) => {
    const focus = '🌙'.repeat(characterCount);

    await submitFocus(focus);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your focus')).toHaveDisplayValue(focus);
  },
);

test('a refused focus stays on its step', async () => {
  answerWithVerdict('refuse', 'medical_claim');
  await submitFocus();

  await pressButton('Change my words');

  expect(screen.queryByText('Your first affirmations')).toBeNull();
  expect(screen.getByLabelText('Your focus')).toHaveDisplayValue(FOCUS);
});

test('continuing past a check-in opens the affirmations', async () => {
  answerWithVerdict('confirm', 'medical_claim');
  await submitFocus();

  await pressButton('Yes, continue');

  expect(await screen.findByText('Your first affirmations')).toBeOnTheScreen();
});

test('a blank row does not count toward the minimum of three', async () => {
  await submitFocus();

  await enterText('Affirmation 1', '  ');
  await pressButton('Save and continue');

  expect(
    await screen.findByText(/Write at least 3 affirmations/),
  ).toBeOnTheScreen();
});

test('an eleventh row cannot be added', async () => {
  await submitFocus();

  for (let rowCount = DRAFTED_TEXTS.length; rowCount < 10; rowCount++) {
    await pressButton('Add my own');
  }

  expect(screen.queryByText('Add my own')).toBeNull();
});

test('a refusal quotes the affirmation that caused it', async () => {
  await submitFocus();
  await screen.findByText('Your first affirmations');
  answerWithVerdict('refuse', 'minor');

  await pressButton('Save and continue');

  expect(await screen.findByText(DRAFTED_TEXTS[1])).toBeOnTheScreen();
});

test('an edited row survives a restart and a change of focus', async () => {
  const services = await submitFocus();
  await enterText('Affirmation 2', 'I wrote this myself.');
  await screen.unmountAsync();

  await renderOnboarding(services);
  await enterText('Your focus', 'I want to sleep through the night.');
  await pressButton('Continue');

  await screen.findByText('Your first affirmations');
  expect(screen.getByLabelText('Affirmation 1')).toHaveDisplayValue(
    'I wrote this myself.',
  );
});
