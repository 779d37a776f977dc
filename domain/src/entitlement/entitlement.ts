import {z} from 'zod';

import {timestampSchema} from '../schemas';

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
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function hasMemberAccess(status: EntitlementStatus): boolean {
  return status === 'trial' || status === 'active' || status === 'grace';
}
