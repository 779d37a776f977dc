import {
  type BillingPeriod,
  getLatestPeriod,
  MEMBERSHIP_PRODUCT_ID,
  type Receipt,
  TRIAL_DAY_COUNT,
} from '@sotto/domain/entitlement';
import type {EpochMs} from '@sotto/domain/schemas';
import {DAY_MS} from '@sotto/domain/time';

import {createId} from '../../src/services/createId';

const PAID_PERIOD_MS = 30 * DAY_MS;

/** The fake store's record. Like a real store's, it names no Sotto account. */
export interface FakeSubscription {
  storeTransactionId: string;
  periods: BillingPeriod[];
  /** What happens when the latest period ends. */
  renewal: 'paying' | 'failing' | 'cancelled';
}

/** A new `renewal`, or a status to reach at once by ending the current period. */
export type SubscriptionChange =
  FakeSubscription['renewal'] | 'grace' | 'expired';

function addPaidPeriod(
  periods: BillingPeriod[],
  startMs: EpochMs,
): BillingPeriod[] {
  return [
    ...periods,
    {isTrial: false, startMs, endMs: startMs + PAID_PERIOD_MS},
  ];
}

function endPeriods(periods: BillingPeriod[], nowMs: EpochMs): BillingPeriod[] {
  return periods.map(period => ({
    ...period,
    endMs: Math.min(period.endMs, nowMs),
  }));
}

export function startTrial(startMs: EpochMs): FakeSubscription {
  return {
    storeTransactionId: `fake-${createId()}`,
    periods: [
      {isTrial: true, startMs, endMs: startMs + TRIAL_DAY_COUNT * DAY_MS},
    ],
    renewal: 'paying',
  };
}

/** The stored periods, and every renewal that has been charged since. */
export function listPeriods(
  subscription: FakeSubscription,
  nowMs: EpochMs,
): BillingPeriod[] {
  let {periods} = subscription;
  while (
    subscription.renewal === 'paying' &&
    getLatestPeriod(periods).endMs <= nowMs
  ) {
    periods = addPaidPeriod(periods, getLatestPeriod(periods).endMs);
  }
  return periods;
}

export function changeSubscription(
  subscription: FakeSubscription,
  change: SubscriptionChange,
  nowMs: EpochMs,
): FakeSubscription {
  const periods = listPeriods(subscription, nowMs);
  const {isTrial, endMs} = getLatestPeriod(periods);
  switch (change) {
    case 'paying':
      return {
        ...subscription,
        periods: endMs <= nowMs ? addPaidPeriod(periods, nowMs) : periods,
        renewal: 'paying',
      };
    case 'grace':
      return {
        ...subscription,
        // Grace follows only a paid period.
        periods: endPeriods(
          isTrial ? addPaidPeriod(periods, nowMs) : periods,
          nowMs,
        ),
        renewal: 'failing',
      };
    case 'expired':
      return {
        ...subscription,
        periods: endPeriods(periods, nowMs),
        renewal: 'cancelled',
      };
    default:
      return {...subscription, periods, renewal: change};
  }
}

export function createReceipt(
  subscription: FakeSubscription,
  nowMs: EpochMs,
): Receipt {
  return {
    storeTransactionId: subscription.storeTransactionId,
    productId: MEMBERSHIP_PRODUCT_ID,
    periodEnd: getLatestPeriod(listPeriods(subscription, nowMs)).endMs,
    token: subscription.storeTransactionId,
  };
}
