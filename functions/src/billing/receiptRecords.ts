import {createHash} from 'node:crypto';

import {receiptSchema} from '@sotto/domain/entitlement';
import {z} from 'zod';

export const RECEIPTS_COLLECTION = 'receipts';

/** receipts/{hash of storeTransactionId}. Account deletion leaves only `grantedPeriodKeys`. */
export const receiptRecordSchema = z.object({
  grantedPeriodKeys: z.array(z.string()),
  uid: z.string().optional(),
  receipt: receiptSchema.optional(),
});

export function hashTransactionId(storeTransactionId: string): string {
  return createHash('sha256').update(storeTransactionId).digest('hex');
}

export function getReceiptPath(transactionHash: string): string {
  return `${RECEIPTS_COLLECTION}/${transactionHash}`;
}
