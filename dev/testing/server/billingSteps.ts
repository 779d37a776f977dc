import {type Receipt, validateReceiptContract} from '@sotto/domain/entitlement';
import {DAY_MS} from '@sotto/domain/time';

import {readEntitlement} from '../../../functions/src/billing/readEntitlement';
import {readBalance} from '../../../functions/src/credits/ledger';
import {createFakeBilling} from '../../billing/createFakeBilling';
import {createReceipt, startTrial} from '../../billing/fakeSubscription';
import {saveFakeSubscription} from '../../billing/storedSubscriptions';
import {getDevNow} from '../../functions/createDevServices';
import {runAllSchedules} from '../../functions/runAllSchedules';
import {getFakeStoreState} from '../../launcher/actions/getFakeStoreState';
import type {TestServer} from './createTestServer';

/** The fake store as the phone of `uid` sees it. Nothing listens to its updates, as when the app is closed. */
export function connectStore(uid: string) {
  return createFakeBilling({
    readState: () => getFakeStoreState({uid, deviceTransactionId: null}),
    saveSubscription: saveFakeSubscription,
  });
}

/** Starts a trial as a new store customer. */
export async function purchaseTrial() {
  const nowMs = await getDevNow();
  const subscription = startTrial(nowMs);
  await saveFakeSubscription(subscription);
  return createReceipt(subscription, nowMs);
}

export function submitReceipt(
  server: TestServer,
  uid: string,
  receipt: Receipt,
) {
  return server.callFunction(uid, validateReceiptContract, {receipt});
}

/** Moves the clock, then runs the billing schedule alone. */
export async function advanceDays(server: TestServer, dayCount: number) {
  const {refreshEntitlements} = server.functions;
  await server.advanceClock(dayCount * DAY_MS);
  await runAllSchedules({refreshEntitlements});
}

export async function readMembership(uid: string) {
  return {
    status: (await readEntitlement(uid))?.status ?? 'none',
    balance: await readBalance(uid),
  };
}
