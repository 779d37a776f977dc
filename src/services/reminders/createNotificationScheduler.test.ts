import {
  createCapsule,
  createPlanInput,
} from '../../../dev/testing/app/capsuleFixtures';
import {createTestServices} from '../../../dev/testing/app/createTestServices';
import {serveFunctions} from '../../../dev/testing/app/serveFunctions';
import {createNotificationScheduler} from './createNotificationScheduler';
import type {PlanInput} from './PlanInput';

function createDevice() {
  const scope = createTestServices();
  const {push, settings} = scope;
  const scheduler = createNotificationScheduler(scope);
  settings.permissions.notifications.setValue('granted');
  return {
    push,
    settings,
    scheduler,
    applyPlan: (changes: Partial<PlanInput>) =>
      scheduler.applyPlan(createPlanInput(changes), 'UTC'),
    async listDisplayedAt(time: string) {
      settings.nowMs.setValue(Date.parse(time));
      await push.fireDueNotifications();
      return push.state.getValue().displayed;
    },
  };
}

test('a plan applied three times leaves one trigger for each id and date', async () => {
  const device = createDevice();

  for (const time of ['13:00', '14:00', '15:00']) {
    device.settings.nowMs.setValue(Date.parse(`2027-03-10T${time}Z`));
    await device.applyPlan({
      practiceTime: '07:30',
      capsules: [createCapsule()],
    });
  }

  expect(await device.listDisplayedAt('2027-03-11T12:00Z')).toMatchObject([
    {id: 'capsule_first'},
    {id: 'practice_2027-03-11'},
  ]);
});

test('seven days with the app unopened give seven reminders', async () => {
  const device = createDevice();

  await device.applyPlan({practiceTime: '07:30'});

  expect(await device.listDisplayedAt('2027-03-17T12:00Z')).toHaveLength(7);
});

test('triggers follow the device’s zone before the profile does', async () => {
  const device = createDevice();
  await device.applyPlan({capsules: [createCapsule()]});
  device.settings.timezone.setValue('Asia/Kathmandu');

  await device.applyPlan({capsules: [createCapsule()]});

  expect(device.push.state.getValue().scheduled).toMatchObject([
    {timeMs: Date.parse('2027-03-11T03:15Z')},
  ]);
});

test.each([
  ['the server is ahead of the device', 'delivered', '2027-03-11T08:59:58Z'],
  ['the alarm is late', 'sealed', '2027-03-11T09:02Z'],
] as const)('a capsule notifies once when %s', async (_, status, time) => {
  const device = createDevice();
  await device.applyPlan({capsules: [createCapsule()]});
  device.settings.nowMs.setValue(Date.parse(time));

  await device.applyPlan({capsules: [createCapsule({status})]});

  expect(await device.listDisplayedAt('2027-03-11T09:05Z')).toHaveLength(1);
});

test('the trigger of a deleted capsule is cancelled', async () => {
  const device = createDevice();
  await device.applyPlan({capsules: [createCapsule()]});

  await device.applyPlan({capsules: []});

  expect(await device.push.getScheduledIds()).toEqual([]);
});

test('of two overlapping plans, the later one takes effect', async () => {
  const device = createDevice();

  await Promise.all([
    device.applyPlan({practiceTime: '07:30'}),
    device.applyPlan({capsules: [createCapsule()]}),
  ]);

  expect(await device.push.getScheduledIds()).toEqual(['capsule_first']);
});

test('a cancelled run schedules nothing', async () => {
  const device = createDevice();

  const pendingRun = device.applyPlan({practiceTime: '07:30'});
  device.scheduler.cancelPendingRuns();
  await pendingRun;

  expect(await device.push.getScheduledIds()).toEqual([]);
});

test('a failed run does not block the next one', async () => {
  const device = createDevice();
  jest
    .spyOn(device.push, 'schedule')
    .mockRejectedValueOnce(new Error('The trigger was refused'));
  await device.applyPlan({capsules: [createCapsule()]});

  await device.applyPlan({capsules: [createCapsule()]});

  expect(await device.push.getScheduledIds()).toEqual(['capsule_first']);
});

test('the device registers the capsules that it scheduled', async () => {
  const device = createDevice();
  const registration = new Promise(resolve =>
    serveFunctions({registerPushDevice: resolve}),
  );

  await device.applyPlan({capsules: [createCapsule()]});

  expect(await registration).toEqual({
    token: await device.push.getToken(),
    scheduledCapsuleIds: ['first'],
  });
});
