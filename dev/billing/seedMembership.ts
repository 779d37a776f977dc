import type {EntitlementStatus} from '@sotto/domain/entitlement';
import type {EpochMs} from '@sotto/domain/schemas';
import {DAY_MS} from '@sotto/domain/time';

import {validateReceipt} from '../../functions/src/billing/validateReceipt';
import {
  readBalance,
  writeLedgerEntry,
} from '../../functions/src/credits/ledger';
import {runUserTransaction} from '../../functions/src/platform/transactions';
import {fakeReceiptVerifier} from './fakeReceiptVerifier';
import {
  changeSubscription,
  createReceipt,
  type FakeSubscription,
  startTrial,
} from './fakeSubscription';
import {saveFakeSubscription} from './storedSubscriptions';

interface MembershipSeed {
  uid: string;
  status: EntitlementStatus;
  balance?: number;
  nowMs: EpochMs;
}

interface StoreEvent {
  daysAgo: number;
  renewal: FakeSubscription['renewal'];
}

/** What leads to each status. The first event starts the trial. */
const STORE_EVENTS: Record<EntitlementStatus, StoreEvent[]> = {
  none: [],
  trial: [{daysAgo: 0, renewal: 'paying'}],
  active: [
    {daysAgo: 13, renewal: 'paying'},
    {daysAgo: 6, renewal: 'paying'},
  ],
  grace: [
    {daysAgo: 39, renewal: 'paying'},
    {daysAgo: 32, renewal: 'failing'},
    {daysAgo: 0, renewal: 'failing'},
  ],
  expired: [
    {daysAgo: 13, renewal: 'cancelled'},
    {daysAgo: 0, renewal: 'cancelled'},
  ],
};

function adjustBalance(
  uid: string,
  targetBalance: number,
  nowMs: EpochMs,
): Promise<void> {
  return runUserTransaction(uid, async transaction => {
    const balance = await readBalance(uid, transaction);
    if (balance !== targetBalance) {
      writeLedgerEntry(transaction, uid, balance, {
        id: 'seed',
        delta: targetBalance - balance,
        reason: 'grant',
        refId: null,
        createdAt: nowMs,
      });
    }
  });
}

/** Replays a subscription through the real handler. It grants 30 credits, or 130 for `active` and `grace`. */
export async function seedMembership({
  uid,
  status,
  balance,
  nowMs,
}: MembershipSeed): Promise<void> {
  const services = {receiptVerifier: fakeReceiptVerifier};
  let subscription: FakeSubscription | undefined;
  for (const {daysAgo, renewal} of STORE_EVENTS[status]) {
    const eventMs = nowMs - daysAgo * DAY_MS;
    subscription = changeSubscription(
      subscription ?? startTrial(eventMs),
      renewal,
      eventMs,
    );
    await saveFakeSubscription(subscription);
    await validateReceipt(
      {services, uid, nowMs: eventMs},
      {receipt: createReceipt(subscription, eventMs)},
    );
  }
  if (balance !== undefined) {
    await adjustBalance(uid, balance, nowMs);
  }
}
