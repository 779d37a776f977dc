import {hasErrorCode} from '@sotto/domain/errors';
import {getStatePath} from '@sotto/domain/paths';
import type {EpochMs} from '@sotto/domain/schemas';
import {
  getFirestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type {ServerContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {forEachDocument} from '../platform/forEachDocument';
import {runUserTransaction} from '../platform/transactions';
import {readEntitlement} from './readEntitlement';
import {
  getReceiptPath,
  hashTransactionId,
  receiptRecordSchema,
  RECEIPTS_COLLECTION,
} from './receiptRecords';
import {validateReceipt} from './validateReceipt';

function revokeSubscription(
  uid: string,
  transactionHash: string,
  nowMs: EpochMs,
): Promise<void> {
  return runUserTransaction(uid, async transaction => {
    const entitlement = await readEntitlement(uid, transaction);
    if (
      entitlement &&
      hashTransactionId(entitlement.storeTransactionId) === transactionHash
    ) {
      transaction.update(getReference(getStatePath(uid, 'entitlement')), {
        status: 'expired',
        periodEnd: new Date(Math.min(entitlement.periodEnd, nowMs)),
        hasGrace: false,
      });
    }
    transaction.update(getReference(getReceiptPath(transactionHash)), {
      nextCheckAt: null,
    });
  });
}

async function refreshEntitlement(
  context: ServerContext,
  record: QueryDocumentSnapshot,
): Promise<void> {
  const {uid, receipt} = receiptRecordSchema.required().parse(record.data());
  try {
    await validateReceipt({...context, uid}, {receipt});
  } catch (error) {
    if (!hasErrorCode(error, 'receipt-invalid')) {
      throw error;
    }
    await revokeSubscription(uid, record.id, context.nowMs);
  }
}

/** Asks the store about every subscription that is due. One that fails stays due for the next run. */
export function refreshEntitlements(context: ServerContext): Promise<void> {
  return forEachDocument(
    getFirestore()
      .collection(RECEIPTS_COLLECTION)
      .where('nextCheckAt', '<=', new Date(context.nowMs)),
    record => refreshEntitlement(context, record),
  );
}
