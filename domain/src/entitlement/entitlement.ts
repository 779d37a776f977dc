import {z} from 'zod';

import {type EpochMs, timestampSchema} from '../schemas';
import {DAY_MS} from '../time';

export const MEMBERSHIP_PRODUCT_ID = 'sotto.monthly';
export const TRIAL_DAY_COUNT = 7;
const GRACE_DAY_COUNT = 16;

export const entitlementStatusSchema = z.enum([
  'none',
  'trial',
  'active',
  'grace',
  'expired',
]);
export type EntitlementStatus = z.infer<typeof entitlementStatusSchema>;

/** users/{uid}/state/entitlement. A missing document means status `none`. */
export const entitlementSchema = z.object({
  status: entitlementStatusSchema,
  productId: z.string(),
  periodEnd: timestampSchema,
  storeTransactionId: z.string(),
  /** True when the subscriber has turned renewal off in the store. */
  isCancelled: z.boolean().optional(),
  /** True when grace follows `periodEnd` unless the subscription renews. */
  hasGrace: z.boolean().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function hasMemberAccess(status: EntitlementStatus): boolean {
  return status === 'trial' || status === 'active' || status === 'grace';
}

export function getGraceEnd(periodEnd: EpochMs): EpochMs {
  return periodEnd + GRACE_DAY_COUNT * DAY_MS;
}
