import type {BillingPeriod} from '../entitlement';
import {MONTHLY_GRANT_CREDITS, TRIAL_GRANT_CREDITS} from './credits';

export const TRIAL_PERIOD_KEY = 'trial';

/** Keys of the periods that still need a grant. A key becomes its ledger row's `refId`. */
export function listUngrantedPeriodKeys(
  periods: BillingPeriod[],
  grantedPeriodKeys: string[],
): string[] {
  const periodKeys = periods.map(period =>
    period.isTrial ? TRIAL_PERIOD_KEY : String(period.startMs),
  );
  return [...new Set(periodKeys)].filter(
    periodKey => !grantedPeriodKeys.includes(periodKey),
  );
}

export function getGrantCredits(periodKey: string): number {
  return periodKey === TRIAL_PERIOD_KEY
    ? TRIAL_GRANT_CREDITS
    : MONTHLY_GRANT_CREDITS;
}
