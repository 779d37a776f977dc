import {screen} from '@testing-library/react-native';

import {
  createTestServices,
  type TestServices,
} from '../../../../dev/testing/app/createTestServices';
import {pressControl} from '../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../dev/testing/app/renderRoute';
import {NotificationSync} from '../../../components/features/reminders/NotificationSync';
import {Reminders} from './Reminders';

let services: TestServices;

function openReminders() {
  return renderRoute('Reminders', Reminders, {
    background: <NotificationSync />,
    services,
    status: 'active',
  });
}

beforeEach(() => {
  services = createTestServices();
});

test('turning a live reminder on obtains permission and schedules it', async () => {
  await openReminders();

  await pressControl('switch', 'Evening session');

  expect(await services.push.getScheduledIds()).toContain(
    'live_evening_2027-03-10',
  );
});

test('turning a live reminder off cancels it', async () => {
  await openReminders();
  await pressControl('switch', 'Evening session');

  await pressControl('switch', 'Evening session');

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
