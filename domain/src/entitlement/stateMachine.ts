import type {EpochMs} from '../schemas';
import {DAY_MS, HOUR_MS} from '../time';
import {
  type Entitlement,
  type EntitlementStatus,
  getGraceEnd,
  hasMemberAccess,
} from './entitlement';
import {getLatestPeriod, type StoreSubscription} from './storeSubscription';

/** How long after `periodEnd` a store can still recover a failed charge. */
const BILLING_RETRY_MS = 60 * DAY_MS;

function hasGrace({periods, isCancelled}: StoreSubscription): boolean {
  return !getLatestPeriod(periods).isTrial && !isCancelled;
}

function getStatus(
  subscription: StoreSubscription,
  nowMs: EpochMs,
): EntitlementStatus {
  const {isTrial, endMs} = getLatestPeriod(subscription.periods);
  if (nowMs < endMs) {
    return isTrial ? 'trial' : 'active';
  }
  return hasGrace(subscription) && nowMs < getGraceEnd(endMs)
    ? 'grace'
    : 'expired';
}

/** An account can own several subscriptions. An ended one must not displace one that gives access. */
function shouldReplace(current: Entitlement, candidate: Entitlement): boolean {
  if (candidate.storeTransactionId === current.storeTransactionId) {
    return true;
  }
  if (hasMemberAccess(candidate.status) !== hasMemberAccess(current.status)) {
    return hasMemberAccess(candidate.status);
  }
  return candidate.periodEnd > current.periodEnd;
}

/** The account's entitlement after the store has reported `subscription` at `nowMs`. */
export function getNextEntitlement(
  current: Entitlement | null,
  subscription: StoreSubscription,
  nowMs: EpochMs,
): Entitlement {
  const {productId, storeTransactionId, isCancelled, periods} = subscription;
  const candidate = {
    status: getStatus(subscription, nowMs),
    productId,
    periodEnd: getLatestPeriod(periods).endMs,
    storeTransactionId,
    isCancelled,
    hasGrace: hasGrace(subscription),
  };
  return current === null || shouldReplace(current, candidate)
    ? candidate
    : current;
}

/** When to ask the store again. Null when only a new purchase can change the status. */
export function getNextCheckMs(
  subscription: StoreSubscription,
  nowMs: EpochMs,
): EpochMs | null {
  const {endMs} = getLatestPeriod(subscription.periods);
  switch (getStatus(subscription, nowMs)) {
    case 'grace':
      return Math.min(nowMs + HOUR_MS, getGraceEnd(endMs));
    case 'expired':
      return subscription.isCancelled || nowMs >= endMs + BILLING_RETRY_MS
        ? null
        : nowMs + DAY_MS;
    default:
      // The daily check finds a cancellation or a refund within the period.
      return Math.min(nowMs + DAY_MS, endMs);
  }
}
