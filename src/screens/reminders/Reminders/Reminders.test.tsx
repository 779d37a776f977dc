import {fireEventAsync, screen} from '@testing-library/react-native';

import {CapsuleStack} from '../../../../dev/testing/app/CapsuleStack';
import {
  createTestServices,
  type TestServices,
} from '../../../../dev/testing/app/createTestServices';
import {renderInAccount} from '../../../../dev/testing/app/renderInAccount';

let services: TestServices;

function openReminders() {
  return renderInAccount(<CapsuleStack routeName="Reminders" />, {
    services,
    status: 'active',
  });
}

function toggleSwitch(name: string) {
  return fireEventAsync.press(screen.getByRole('switch', {name}));
}

beforeEach(() => {
  services = createTestServices();
});

test('turning a live reminder on obtains permission and schedules it', async () => {
  await openReminders();

  await toggleSwitch('Evening session');

  expect(await services.push.getScheduledIds()).toContain(
    'live_evening_2027-03-10',
  );
});

test('turning a live reminder off cancels it', async () => {
  await openReminders();
  await toggleSwitch('Evening session');

  await toggleSwitch('Evening session');

  expect(await services.push.getScheduledIds()).toEqual([]);
});

test('a denied permission offers the system settings', async () => {
  services.settings.permissions.notifications.setValue('denied');

  await openReminders();

  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
});

test('offline, a reminder stored in the profile is disabled', async () => {
  services.settings.network.setValue('offline');

  await openReminders();

  expect(screen.getByRole('switch', {name: 'Daily practice'})).toBeDisabled();
});
