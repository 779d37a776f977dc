import {listUngrantedPeriodKeys} from '@sotto/domain/credits';
import {
  type EntitlementStatus,
  getNextCheckMs,
  getNextEntitlement,
  MEMBERSHIP_PRODUCT_ID,
  type Receipt,
  type StoreSubscription,
} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';
import {getStatePath} from '@sotto/domain/paths';
import type {EpochMs} from '@sotto/domain/schemas';
import type {Transaction} from 'firebase-admin/firestore';

import {getReference, readDocument} from '../platform/documents';
import type {ServerServices} from '../platform/ServerServices';
import {runUserTransaction} from '../platform/transactions';
import {grantCredits} from './grantCredits';
import {readEntitlement} from './readEntitlement';
import {
  getReceiptPath,
  hashTransactionId,
  receiptRecordSchema,
} from './receiptRecords';

interface ReceiptContext {
  services: Pick<ServerServices, 'receiptVerifier'>;
  uid: string;
  nowMs: EpochMs;
}

async function verifyMembership(
  {services, nowMs}: ReceiptContext,
  receipt: Receipt,
): Promise<StoreSubscription> {
  const subscription = await services.receiptVerifier.verifyReceipt(
    receipt,
    nowMs,
  );
  if (subscription.productId !== MEMBERSHIP_PRODUCT_ID) {
    throw new AppError(
      'receipt-invalid',
      `productId=${subscription.productId} is not the membership`,
    );
  }
  return subscription;
}

/** Binds `subscription` to the account, grants its new periods and schedules its next check. */
async function recordSubscription(
  transaction: Transaction,
  {uid, nowMs}: ReceiptContext,
  receipt: Receipt,
  subscription: StoreSubscription,
): Promise<void> {
  const transactionHash = hashTransactionId(subscription.storeTransactionId);
  const recordPath = getReceiptPath(transactionHash);
  const record = await readDocument(
    recordPath,
    receiptRecordSchema,
    transaction,
  );
  if (record?.uid !== undefined && record.uid !== uid) {
    throw new AppError(
      'receipt-owned-by-other-account',
      `transactionHash=${transactionHash} belongs to another account`,
    );
  }

  const grantedPeriodKeys = record?.grantedPeriodKeys ?? [];
  const periodKeys = listUngrantedPeriodKeys(
    subscription.periods,
    grantedPeriodKeys,
  );
  await grantCredits(transaction, {uid, transactionHash, periodKeys, nowMs});

  const nextCheckMs = getNextCheckMs(subscription, nowMs);
  transaction.set(getReference(recordPath), {
    uid,
    receipt,
    grantedPeriodKeys: [...grantedPeriodKeys, ...periodKeys],
    nextCheckAt: nextCheckMs === null ? null : new Date(nextCheckMs),
  });
}

/** Brings the entitlement and the credits up to date with what the store says about `receipt`. */
export function validateReceipt(
  context: ReceiptContext,
  {receipt}: {receipt: Receipt},
): Promise<{status: EntitlementStatus}> {
  const {uid, nowMs} = context;
  return runUserTransaction(uid, async transaction => {
    const current = await readEntitlement(uid, transaction);
    // Asked inside the transaction, so an older answer cannot overwrite a newer one.
    const subscription = await verifyMembership(context, receipt);
    await recordSubscription(transaction, context, receipt, subscription);

    const entitlement = getNextEntitlement(current, subscription, nowMs);
    transaction.set(getReference(getStatePath(uid, 'entitlement')), {
      ...entitlement,
      periodEnd: new Date(entitlement.periodEnd),
    });
    return {status: entitlement.status};
  });
}
