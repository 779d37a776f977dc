import {screen} from '@testing-library/react-native';

import {
  enterText,
  findText,
  pressButton,
  renderAccountScreen,
  submitBirthDate,
} from '../../../../dev/testing/app/account';
import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {answerFunctionCalls} from '../../../../dev/testing/app/answerFunctionCalls';
import {accountSlice} from '../../../store/account/accountSlice';
import {Onboarding} from './Onboarding';

const FOCUS = 'I want to speak up in meetings.';
const DRAFTED_TEXTS = ['I speak.', 'I listen.', 'I pause.'];

beforeEach(() => answerWithVerdict('allow', null));
afterEach(() => jest.restoreAllMocks());

function answerWithVerdict(verdict: string, safetyCategory: string | null) {
  answerFunctionCalls({
    result: {
      verdict,
      safetyCategory,
      affirmations: DRAFTED_TEXTS,
      lineIndex: 1,
    },
  });
}

function renderOnboarding(services = createTestServices()) {
  return renderAccountScreen('Onboarding', Onboarding, {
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

  expect(await findText('Sotto is for adults')).toBeOnTheScreen();
});

test.each([
  [9, 'Write at least 10 characters.'],
  [501, 'Keep this to 500 characters or fewer.'],
])(
  'a focus of %i characters is kept and refused',
  async (characterCount, message) => {
    const focus = '🌙'.repeat(characterCount);

    await submitFocus(focus);

    expect(await findText(message)).toBeOnTheScreen();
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

  expect(await findText('Your first affirmations')).toBeOnTheScreen();
});

test('a blank row does not count toward the minimum of three', async () => {
  await submitFocus();

  await enterText('Affirmation 1', '  ');
  await pressButton('Save and continue');

  expect(await findText(/Write at least 3 affirmations/)).toBeOnTheScreen();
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
  await findText('Your first affirmations');
  answerWithVerdict('refuse', 'minor');

  await pressButton('Save and continue');

  expect(await findText(DRAFTED_TEXTS[1])).toBeOnTheScreen();
});

test('an edited row survives a restart and a change of focus', async () => {
  const services = await submitFocus();
  await enterText('Affirmation 2', 'I wrote this myself.');
  await screen.unmountAsync();

  await renderOnboarding(services);
  await enterText('Your focus', 'I want to sleep through the night.');
  await pressButton('Continue');

  await findText('Your first affirmations');
  expect(screen.getByLabelText('Affirmation 1')).toHaveDisplayValue(
    'I wrote this myself.',
  );
});
