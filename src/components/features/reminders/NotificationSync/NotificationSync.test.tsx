import {createCapsuleNotification} from '@sotto/content/notifications';
import {act} from '@testing-library/react-native';

import {
  createTestServices,
  type TestServices,
} from '../../../../../dev/testing/app/createTestServices';
import {pressButton} from '../../../../../dev/testing/app/interactions';
import {renderRoute} from '../../../../../dev/testing/app/renderRoute';
import {accountSlice} from '../../../../store/account/accountSlice';
import {practiceSlice} from '../../../../store/practice/practiceSlice';
import {TrialReminderPrompt} from '../TrialReminderPrompt';
import {NotificationSync} from './NotificationSync';

const NOTIFICATION = createCapsuleNotification('second', 0);

let services: TestServices;

function launchApp() {
  return renderRoute('Settings', TrialReminderPrompt, {
    services,
    background: <NotificationSync />,
  });
}

beforeEach(() => {
  services = createTestServices();
});

test.each([
  ['practice', {name: 'Tabs', params: {screen: 'Program'}}],
  ['reflection', {name: 'Reflection'}],
  ['live', {name: 'Live'}],
  ['trial', {name: 'Membership'}],
] as const)('a tap on a %s reminder opens %j', async (kind, expectedRoute) => {
  const {navigation} = await launchApp();

  await act(async () =>
    services.push.tapNotification({...NOTIFICATION, target: {kind}}),
  );

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('a tap that launches the app opens its capsule', async () => {
  services.push.tapNotification(NOTIFICATION);

  const {navigation} = await launchApp();

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Capsule',
    params: {capsuleId: 'second'},
  });
});

test('a launch does not request permission', async () => {
  await launchApp();

  expect(await services.permissions.getStatus('notifications')).toBe(
    'undetermined',
  );
});

test('a launch with permission applies the plan', async () => {
  services.settings.permissions.notifications.setValue('granted');

  await launchApp();

  expect(await services.push.getScheduledIds()).toEqual(['trial']);
});

test('accepting the trial prompt schedules its reminder', async () => {
  await launchApp();

  await pressButton('Remind me');

  expect(await services.push.getScheduledIds()).toEqual(['trial']);
});

test('a queued reflection cancels that evening’s reminder', async () => {
  services.settings.permissions.notifications.setValue('granted');
  const {store} = await launchApp();
  const {profile} = store.getState().account;
  await act(async () =>
    store.dispatch(
      accountSlice.actions.setProfile(
        profile ? {...profile, reflectionReminderTime: '21:00'} : null,
      ),
    ),
  );
  expect(await services.push.getScheduledIds()).toContain(
    'reflection_2027-03-10',
  );

  await act(async () =>
    store.dispatch(
      practiceSlice.actions.setQueuedItems([
        {date: '2027-03-10', programDay: null},
      ]),
    ),
  );

  expect(await services.push.getScheduledIds()).not.toContain(
    'reflection_2027-03-10',
  );
});
