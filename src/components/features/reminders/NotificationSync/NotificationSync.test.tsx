import {createCapsuleNotification} from '@sotto/content/notifications';
import {act, fireEventAsync, screen} from '@testing-library/react-native';

import {CapsuleStack} from '../../../../../dev/testing/app/CapsuleStack';
import {
  createTestServices,
  type TestServices,
} from '../../../../../dev/testing/app/createTestServices';
import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {accountSlice} from '../../../../store/account/accountSlice';
import {practiceSlice} from '../../../../store/practice/practiceSlice';
import {TrialReminderPrompt} from '../TrialReminderPrompt';

const NOTIFICATION = createCapsuleNotification('second', 0);

let services: TestServices;

function launchApp() {
  return renderInAccount(
    <>
      <CapsuleStack routeName="Tabs" />
      <TrialReminderPrompt />
    </>,
    {services},
  );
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

  await fireEventAsync.press(screen.getByRole('button', {name: 'Remind me'}));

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
        {
          kind: 'reflection',
          id: 'first',
          date: '2027-03-10',
          prompt: 'What went right?',
          answer: 'Lunch.',
          programDay: null,
          editedAtMs: 0,
        },
      ]),
    ),
  );

  expect(await services.push.getScheduledIds()).not.toContain(
    'reflection_2027-03-10',
  );
});
