import {screen} from '@testing-library/react-native';

import {
  pressButton,
  submitBirthDate,
} from '../../../../dev/testing/app/interactions';
import {renderSignedOut} from '../../../../dev/testing/app/renderSignedOut';

// The test clock shows 2027-03-10.
const ADULT_TODAY = '2009-03-10';
const ADULT_TOMORROW = '2009-03-11';

async function renderRefusal() {
  const services = await renderSignedOut();
  await submitBirthDate(ADULT_TOMORROW);
  await pressButton('Yes, that’s right');
  return services;
}

test('continuing with no date asks for one', async () => {
  await renderSignedOut();

  await pressButton('Continue');

  expect(
    await screen.findByText('Choose your date of birth first.'),
  ).toBeOnTheScreen();
});

test('an eighteenth birthday opens Sign-in', async () => {
  await renderSignedOut();

  await submitBirthDate(ADULT_TODAY);

  expect(await screen.findByText('Come on in')).toBeOnTheScreen();
});

test('the day before an eighteenth birthday is refused', async () => {
  await renderRefusal();

  expect(await screen.findByText('Sotto is for adults')).toBeOnTheScreen();
});

test('a mistaken date can be corrected before it is confirmed', async () => {
  await renderSignedOut();
  await submitBirthDate('2020-01-01');

  await pressButton('Change the date');
  await submitBirthDate('1990-01-01');

  expect(await screen.findByText('Come on in')).toBeOnTheScreen();
});

test('a refusal ends on the eighteenth birthday', async () => {
  const services = await renderRefusal();
  await screen.unmountAsync();

  services.settings.nowMs.setValue(Date.parse('2027-03-11T00:00:00Z'));
  await renderSignedOut(services);

  expect(await screen.findByText(/Sessions written from/)).toBeOnTheScreen();
});
