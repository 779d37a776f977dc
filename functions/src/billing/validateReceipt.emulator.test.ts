import {DAY_MS} from '@sotto/domain/time';
import {expect, test} from 'vitest';

import {fakeReceiptVerifier} from '../../../dev/billing/fakeReceiptVerifier';
import {seedAccount} from '../../../dev/seed/seedAccount';
import {
  advanceDays,
  connectStore,
  purchaseTrial,
  readMembership,
  submitReceipt,
} from '../../../dev/testing/server/billingSteps';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {seedCallLog} from '../../../dev/testing/server/seedCallLog';
import {getReference} from '../platform/documents';
import {getRateLimitPath} from '../platform/userRateLimits';
import {readEntitlement} from './readEntitlement';
import {getReceiptPath, hashTransactionId} from './receiptRecords';
import {releaseReceiptVerifier} from './ReceiptVerifier';
import {releaseReceipts} from './releaseReceipts';

const server = await createTestServer();

async function createLimitedUid() {
  return (await seedAccount({status: 'none'})).uid;
}

async function createSubscriber() {
  const uid = await createLimitedUid();
  const receipt = await purchaseTrial();
  await submitReceipt(server, uid, receipt);
  return {uid, receipt};
}

test('a trial grants 30 credits', async () => {
  const {uid} = await createSubscriber();

  expect(await readMembership(uid)).toEqual({status: 'trial', balance: 30});
});

test('a restore grants nothing', async () => {
  const {uid, receipt} = await createSubscriber();
  await advanceDays(server, 8);

  await submitReceipt(server, uid, receipt);

  expect(await readMembership(uid)).toEqual({status: 'active', balance: 130});
});

test('a second trial on one account grants nothing', async () => {
  const {uid} = await seedAccount({status: 'expired'});

  await submitReceipt(server, uid, await purchaseTrial());

  expect(await readMembership(uid)).toEqual({status: 'trial', balance: 30});
});

test('two accounts that submit one receipt concurrently get one grant', async () => {
  const uids = [await createLimitedUid(), await createLimitedUid()];
  const receipt = await purchaseTrial();

  await Promise.allSettled(
    uids.map(uid => submitReceipt(server, uid, receipt)),
  );

  const memberships = await Promise.all(uids.map(readMembership));
  expect(memberships.map(({balance}) => balance).sort()).toEqual([0, 30]);
});

test('the entitlement ignores what the client claims', async () => {
  const uid = await createLimitedUid();
  const {token, ...storeFields} = await purchaseTrial();

  await submitReceipt(server, uid, {
    token,
    storeTransactionId: 'edited',
    productId: 'edited',
    periodEnd: storeFields.periodEnd + 365 * DAY_MS,
  });

  expect(await readEntitlement(uid)).toMatchObject(storeFields);
});

test('a token that the store did not issue is refused', async () => {
  const receipt = {...(await purchaseTrial()), token: 'not/issued'};

  await expect(
    submitReceipt(server, await createLimitedUid(), receipt),
  ).rejects.toMatchObject({code: 'receipt-invalid'});
});

test('a receipt for another product is refused', async () => {
  const otherProductServer = await createTestServer({
    receiptVerifier: {
      verifyReceipt: async (receipt, nowMs) => ({
        ...(await fakeReceiptVerifier.verifyReceipt(receipt, nowMs)),
        productId: 'other.product',
      }),
    },
  });

  await expect(
    submitReceipt(
      otherProductServer,
      await createLimitedUid(),
      await purchaseTrial(),
    ),
  ).rejects.toMatchObject({code: 'receipt-invalid'});
});

test('the release verifier refuses a receipt of the fake store', async () => {
  const releaseServer = await createTestServer({
    receiptVerifier: releaseReceiptVerifier,
  });

  await expect(
    submitReceipt(
      releaseServer,
      await createLimitedUid(),
      await purchaseTrial(),
    ),
  ).rejects.toMatchObject({code: 'receipt-invalid'});
});

test('a receipt that another account owns is refused', async () => {
  const {receipt} = await createSubscriber();

  await expect(
    submitReceipt(server, await createLimitedUid(), receipt),
  ).rejects.toMatchObject({code: 'receipt-owned-by-other-account'});
});

test('an expired account that subscribes again becomes active with one grant', async () => {
  const {uid, receipt} = await createSubscriber();
  await connectStore(uid).updateSubscription('cancelled');
  await advanceDays(server, 100);

  await connectStore(uid).purchase(receipt.productId);
  await submitReceipt(server, uid, receipt);

  expect(await readMembership(uid)).toEqual({status: 'active', balance: 130});
});

test('releaseReceipts leaves only the granted periods', async () => {
  const {uid, receipt} = await createSubscriber();

  await releaseReceipts(uid);

  const record = await getReference(
    getReceiptPath(hashTransactionId(receipt.storeTransactionId)),
  ).get();
  expect(record.data()).toEqual({grantedPeriodKeys: ['trial']});
});

test('a released subscription restores on a new account with no repeated grant', async () => {
  const {uid, receipt} = await createSubscriber();
  await advanceDays(server, 8);
  await releaseReceipts(uid);
  const newUid = await createLimitedUid();

  await submitReceipt(server, newUid, receipt);

  expect(await readMembership(newUid)).toEqual({status: 'active', balance: 0});
});

test('the 61st receipt in an hour is refused', async () => {
  const uid = await createLimitedUid();
  await seedCallLog(getRateLimitPath(uid, 'receipt'), 60);

  await expect(
    submitReceipt(server, uid, await purchaseTrial()),
  ).rejects.toMatchObject({code: 'rate-limited'});
});
