import {AppError} from '@sotto/domain/errors';
import {getFirestore} from 'firebase-admin/firestore';
import {beforeEach, expect, test} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {
  advanceDays,
  connectStore,
  readMembership,
} from '../../../dev/testing/server/billingSteps';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {readEntitlement} from './readEntitlement';
import {RECEIPTS_COLLECTION} from './receiptRecords';
import {releaseReceiptVerifier} from './ReceiptVerifier';

const server = await createTestServer();

beforeEach(() =>
  getFirestore().recursiveDelete(
    getFirestore().collection(RECEIPTS_COLLECTION),
  ),
);

/** Leaves the clock one day after the first paid period ended unpaid. */
async function createGraceUid() {
  const {uid} = await seedAccount();
  await advanceDays(server, 8);
  await connectStore(uid).updateSubscription('failing');
  await advanceDays(server, 30);
  return uid;
}

test('60 days after the trial starts, with the app closed, the status is active and the balance 230', async () => {
  const {uid} = await seedAccount();

  for (let dayCount = 0; dayCount < 60; dayCount++) {
    await advanceDays(server, 1);
  }

  expect(await readMembership(uid)).toEqual({status: 'active', balance: 230});
});

test('one run catches up on 60 days of missed runs', async () => {
  const {uid} = await seedAccount();

  await advanceDays(server, 60);

  expect(await readMembership(uid)).toEqual({status: 'active', balance: 230});
});

test.each(['cancelled', 'failing'] as const)(
  'a %s trial expires and keeps its credits',
  async change => {
    const {uid} = await seedAccount();
    await connectStore(uid).updateSubscription(change);

    await advanceDays(server, 8);

    expect(await readMembership(uid)).toEqual({status: 'expired', balance: 30});
  },
);

test('a cancelled membership expires with no grace', async () => {
  const {uid} = await seedAccount({status: 'active'});
  await connectStore(uid).updateSubscription('cancelled');

  await advanceDays(server, 30);

  expect(await readMembership(uid)).toEqual({status: 'expired', balance: 130});
});

test('a failed renewal starts grace and grants nothing', async () => {
  const uid = await createGraceUid();

  expect(await readMembership(uid)).toEqual({status: 'grace', balance: 130});
});

test('grace expires when no payment arrives', async () => {
  const uid = await createGraceUid();

  await advanceDays(server, 16);

  expect(await readMembership(uid)).toEqual({status: 'expired', balance: 130});
});

test('a payment during grace makes the account active with one grant', async () => {
  const uid = await createGraceUid();
  await connectStore(uid).updateSubscription('paying');

  await advanceDays(server, 1);

  expect(await readMembership(uid)).toEqual({status: 'active', balance: 230});
});

test('a payment that the store recovers after grace makes the account active', async () => {
  const uid = await createGraceUid();
  await advanceDays(server, 20);
  await connectStore(uid).updateSubscription('paying');

  await advanceDays(server, 2);

  expect(await readMembership(uid)).toEqual({status: 'active', balance: 230});
});

test('a store outage leaves the subscription for the next run', async () => {
  const {uid} = await seedAccount();
  const outageServer = await createTestServer({
    receiptVerifier: {
      verifyReceipt: () =>
        Promise.reject(new AppError('store-unavailable', 'Simulated outage')),
    },
  });

  await advanceDays(outageServer, 8);
  expect(await readMembership(uid)).toEqual({status: 'trial', balance: 30});

  await advanceDays(server, 0);
  expect(await readMembership(uid)).toEqual({status: 'active', balance: 130});
});

test('a subscription that the store disowns expires', async () => {
  const {uid} = await seedAccount();
  const rejectingServer = await createTestServer({
    receiptVerifier: releaseReceiptVerifier,
  });

  await advanceDays(rejectingServer, 2);

  expect(await readMembership(uid)).toEqual({status: 'expired', balance: 30});
});

test('the period of a disowned subscription ends at once', async () => {
  const {uid} = await seedAccount();
  const rejectingServer = await createTestServer({
    receiptVerifier: releaseReceiptVerifier,
  });

  await advanceDays(rejectingServer, 2);

  expect((await readEntitlement(uid))?.periodEnd).toBeLessThanOrEqual(
    await server.services.clock.getNow(),
  );
});

test('a malformed receipt blocks no renewal', async () => {
  const {uid} = await seedAccount();
  await getFirestore()
    .collection(RECEIPTS_COLLECTION)
    .add({nextCheckAt: new Date(0)});

  await advanceDays(server, 8);

  expect(await readMembership(uid)).toEqual({status: 'active', balance: 130});
});
