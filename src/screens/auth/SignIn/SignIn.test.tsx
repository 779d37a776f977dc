import {AppError} from '@sotto/domain/errors';
import {SECOND_MS} from '@sotto/domain/time';
import {screen} from '@testing-library/react-native';

import {TEST_NOW_MS} from '../../../../dev/testing/app/createTestServices';
import {
  enterText,
  pressButton,
  submitBirthDate,
} from '../../../../dev/testing/app/interactions';
import {renderSignedOut} from '../../../../dev/testing/app/renderSignedOut';
import {serveFunctions} from '../../../../dev/testing/app/serveFunctions';

async function submitEmail(email = 'ada@sotto.example') {
  const services = await renderSignedOut();
  await submitBirthDate('1990-04-12');
  await enterText('Email address', email);
  await pressButton('Email me a code');
  return services;
}

test('an invalid address gets an inline message', async () => {
  await submitEmail('ada@');

  expect(
    await screen.findByText(/Enter an email address like/),
  ).toBeOnTheScreen();
});

test('an unreachable server gets a retry message', async () => {
  await submitEmail();

  expect(await screen.findByText(/We couldn’t reach Sotto/)).toBeOnTheScreen();
});

test('the address survives a restart', async () => {
  const services = await submitEmail('ada@');
  await screen.unmountAsync();

  await renderSignedOut(services);
  await pressButton('Continue');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ada@');
});

test('a rate-limited user can still enter an earlier code', async () => {
  serveFunctions({
    requestCode: () =>
      new AppError('rate-limited', 'Test', {retryAfterSec: 20}),
  });
  await submitEmail(' Ada@Sotto.example ');

  await pressButton('I already have a code');

  expect(await screen.findByText('ada@sotto.example')).toBeOnTheScreen();
});

test('a wrong code shows the remaining tries', async () => {
  serveFunctions({requestCode: () => ({})});
  await submitEmail();
  await screen.findByText('Check your email');
  serveFunctions({
    verifyCode: () =>
      new AppError('code-incorrect', 'Test', {remainingAttemptCount: 4}),
  });

  await enterText('6-digit code', '123 456');

  expect(await screen.findByText(/You have 4 tries left/)).toBeOnTheScreen();
});

test('a new code is offered only after 30 seconds', async () => {
  serveFunctions({requestCode: () => ({})});
  const services = await submitEmail();
  await screen.findByText(/ask for a new code in 0:30/);

  services.settings.nowMs.setValue(TEST_NOW_MS + 30 * SECOND_MS);

  expect(await screen.findByText('Send a new code')).toBeOnTheScreen();
});

test('a failure of the provider’s sheet suggests email', async () => {
  const {platformSignIn} = await renderSignedOut();
  await submitBirthDate('1990-04-12');
  platformSignIn.settings.outcome.setValue('provider error');

  await pressButton('Continue with Apple');

  expect(
    await screen.findByText(/Try again, or use your email/),
  ).toBeOnTheScreen();
});
