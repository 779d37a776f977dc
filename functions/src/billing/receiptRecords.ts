import {receiptSchema} from '@sotto/domain/entitlement';
import {z} from 'zod';

import {calculateHash} from '../platform/calculateHash';

export const RECEIPTS_COLLECTION = 'receipts';

/** receipts/{hash of storeTransactionId}. Account deletion leaves only `grantedPeriodKeys`. */
export const receiptRecordSchema = z.object({
  grantedPeriodKeys: z.array(z.string()),
  uid: z.string().optional(),
  receipt: receiptSchema.optional(),
});

export function hashTransactionId(storeTransactionId: string): string {
  return calculateHash(storeTransactionId);
}

export function getReceiptPath(transactionHash: string): string {
  return `${RECEIPTS_COLLECTION}/${transactionHash}`;
}
