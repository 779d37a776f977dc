import {z} from 'zod';

import {tokenSchema} from '../schemas';
import {entitlementStatusSchema} from './entitlement';

/** What the store hands to the app. Every field is a claim until the verifier confirms it. */
export const receiptSchema = z.object({
  storeTransactionId: tokenSchema.max(1024),
  productId: tokenSchema.max(256),
  periodEnd: z.number(),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: tokenSchema.max(16_384),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Serves a purchase, a restore and a store update alike. A repeated call grants nothing. */
export const validateReceiptContract = {
  name: 'validateReceipt',
  requestSchema: z.object({receipt: receiptSchema}),
  responseSchema: z.object({status: entitlementStatusSchema}),
};
