import type {EpochMs} from '../schemas';

/** The free trial, or a period that the store has charged for. */
export interface BillingPeriod {
  isTrial: boolean;
  startMs: EpochMs;
  /** A refund moves this to the time of the refund. */
  endMs: EpochMs;
}

/** A subscription as the store itself reports it. */
export interface StoreSubscription {
  /** The same for every renewal. */
  storeTransactionId: string;
  productId: string;
  /** Oldest first, and never empty. A failed charge adds no period. */
  periods: BillingPeriod[];
  isCancelled: boolean;
}

export function getLatestPeriod(periods: BillingPeriod[]): BillingPeriod {
  return periods[periods.length - 1];
}
