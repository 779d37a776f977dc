import {getCapsulePath} from '@sotto/domain/capsules';
import {registerPushDeviceContract} from '@sotto/domain/notifications';
import {getAccountDeletionPath, getUserPath} from '@sotto/domain/paths';
import {beforeEach, expect, test} from 'vitest';

import {dequeuePushes} from '../../../dev/push/fakePushSender';
import {type AccountOptions, seedAccount} from '../../../dev/seed/seedAccount';
import {seedCapsule} from '../../../dev/seed/seedCapsule';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {getReference} from '../platform/documents';
import {deliverCapsules} from './deliverCapsules';
import {rescheduleCapsules} from './rescheduleCapsules';

const server = await createTestServer();

/** An account with one registered device and a capsule for 2027-03-11. */
async function createRecipient(options?: AccountOptions) {
  const {uid} = await seedAccount(options);
  const capsule = await seedCapsule(uid);
  const token = `token-${uid}`;
  const registerDevice = (scheduledCapsuleIds: string[]) =>
    server.callFunction(uid, registerPushDeviceContract, {
      token,
      scheduledCapsuleIds,
    });
  await registerDevice([]);
  return {
    uid,
    capsule,
    registerDevice,
    setTimezone: (timezone: string) =>
      getReference(getUserPath(uid)).update({timezone}),
    readPushes: () => dequeuePushes({token}),
    readStatus: async () =>
      (await getReference(getCapsulePath(uid, capsule.id)).get()).get('status'),
  };
}

function deliverAt(time: string, services = server.services) {
  return deliverCapsules({services, nowMs: Date.parse(time)});
}

beforeEach(() => server.setClock(Date.parse('2027-03-10T12:00Z')));

test.each([
  ['UTC', '08:59:59', 'sealed'],
  ['UTC', '09:00', 'delivered'],
  ['Asia/Kolkata', '03:29:59', 'sealed'],
  ['Asia/Kolkata', '03:30', 'delivered'],
  ['Asia/Kathmandu', '03:14:59', 'sealed'],
  ['Asia/Kathmandu', '03:15', 'delivered'],
])(
  'in %s at %s UTC the capsule is %s',
  async (timezone, time, expectedStatus) => {
    const recipient = await createRecipient({timezone});

    await deliverAt(`2027-03-11T${time}Z`);

    expect(await recipient.readStatus()).toBe(expectedStatus);
  },
);

test('overlapping and repeated runs send one push', async () => {
  const recipient = await createRecipient();

  await Promise.all([
    deliverAt('2027-03-11T09:00Z'),
    deliverAt('2027-03-11T09:00Z'),
  ]);
  await deliverAt('2027-03-11T09:05Z');

  expect(await recipient.readPushes()).toMatchObject([
    {target: {kind: 'capsule', capsuleId: recipient.capsule.id}},
  ]);
});

test('the push does not contain the title of the capsule', async () => {
  const recipient = await createRecipient();

  await deliverAt('2027-03-11T09:00Z');

  const [push] = await recipient.readPushes();
  expect(JSON.stringify(push)).not.toContain(recipient.capsule.title);
});

test('a device that scheduled the notification gets no push', async () => {
  const recipient = await createRecipient();
  await recipient.registerDevice([recipient.capsule.id]);

  await deliverAt('2027-03-11T09:00Z');

  expect(await recipient.readPushes()).toEqual([]);
});

test('a failed push leaves the capsule delivered', async () => {
  const recipient = await createRecipient();
  const pushSender = {
    sendPush: () =>
      Promise.reject(new Error('The push service is unavailable')),
  };

  await deliverAt('2027-03-11T09:00Z', {...server.services, pushSender});

  expect(await recipient.readStatus()).toBe('delivered');
});

test('a capsule is delivered after the membership has expired', async () => {
  const recipient = await createRecipient({status: 'expired'});

  await deliverAt('2027-03-11T09:00Z');

  expect(await recipient.readStatus()).toBe('delivered');
});

test('after a move east, delivery is at 09:00 in the new zone', async () => {
  const recipient = await createRecipient();
  await recipient.setTimezone('Asia/Tokyo');
  await rescheduleCapsules(recipient.uid);

  await deliverAt('2027-03-11T00:00Z');

  expect(await recipient.readStatus()).toBe('delivered');
});

test('after a move west, delivery waits even if dueAt is stale', async () => {
  const recipient = await createRecipient();
  await recipient.setTimezone('America/New_York');

  await deliverAt('2027-03-11T13:59Z');
  expect(await recipient.readStatus()).toBe('sealed');

  await deliverAt('2027-03-11T14:00Z');
  expect(await recipient.readStatus()).toBe('delivered');
});

test('an account that is being deleted blocks no other delivery', async () => {
  const {uid} = await createRecipient({timezone: 'Asia/Kolkata'});
  await getReference(getAccountDeletionPath(uid)).set({});
  const recipient = await createRecipient();

  await deliverAt('2027-03-11T09:00Z');

  expect(await recipient.readStatus()).toBe('delivered');
});

test('the first run after downtime delivers an overdue capsule', async () => {
  const recipient = await createRecipient();

  await deliverAt('2027-03-20T00:00Z');

  expect(await recipient.readStatus()).toBe('delivered');
});
