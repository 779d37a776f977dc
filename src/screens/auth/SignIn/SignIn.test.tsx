import {SECOND_MS} from '@sotto/domain/time';
import {screen} from '@testing-library/react-native';

import {
  enterText,
  findText,
  pressButton,
  renderSignedOut,
  submitBirthDate,
} from '../../../../dev/testing/app/account';
import {TEST_NOW_MS} from '../../../../dev/testing/app/createTestServices';
import {answerFunctionCalls} from '../../../../dev/testing/app/answerFunctionCalls';

afterEach(() => jest.restoreAllMocks());

function refuseFunctionCalls(code: string, details: object) {
  answerFunctionCalls({
    error: {status: 'FAILED_PRECONDITION', details: {code, details}},
  });
}

async function submitEmail(email = 'ada@sotto.example') {
  const services = await renderSignedOut();
  await submitBirthDate('1990-04-12');
  await enterText('Email address', email);
  await pressButton('Email me a code');
  return services;
}

test('an invalid address gets an inline message', async () => {
  await submitEmail('ada@');

  expect(await findText(/Enter an email address like/)).toBeOnTheScreen();
});

test('an unreachable server gets a retry message', async () => {
  await submitEmail();

  expect(await findText(/We couldn’t reach Sotto/)).toBeOnTheScreen();
});

test('the address survives a restart', async () => {
  const services = await submitEmail('ada@');
  await screen.unmountAsync();

  await renderSignedOut(services);
  await pressButton('Continue');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ada@');
});

test('a rate-limited user can still enter an earlier code', async () => {
  refuseFunctionCalls('rate-limited', {retryAfterSec: 20});
  await submitEmail(' Ada@Sotto.example ');

  await pressButton('I already have a code');

  expect(await findText('ada@sotto.example')).toBeOnTheScreen();
});

test('a wrong code shows the remaining tries', async () => {
  answerFunctionCalls({result: {}});
  await submitEmail();
  await findText('Check your email');
  refuseFunctionCalls('code-incorrect', {remainingAttemptCount: 4});

  await enterText('6-digit code', '123 456');

  expect(await findText(/You have 4 tries left/)).toBeOnTheScreen();
});

test('a new code is offered only after 30 seconds', async () => {
  answerFunctionCalls({result: {}});
  const services = await submitEmail();
  await findText(/ask for a new code in 0:30/);

  services.settings.nowMs.setValue(TEST_NOW_MS + 30 * SECOND_MS);

  expect(await findText('Send a new code')).toBeOnTheScreen();
});

test('a failure of the provider’s sheet suggests email', async () => {
  const {platformSignIn} = await renderSignedOut();
  await submitBirthDate('1990-04-12');
  platformSignIn.settings.outcome.setValue('provider error');

  await pressButton('Continue with Apple');

  expect(await findText(/Try again, or use your email/)).toBeOnTheScreen();
});
