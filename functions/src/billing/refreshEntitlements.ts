import {hasErrorCode} from '@sotto/domain/errors';
import {getStatePath} from '@sotto/domain/paths';
import {
  getFirestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type {ServerContext} from '../platform/context';
import {getReference, runUserTransaction} from '../platform/documents';
import {readEntitlement} from './readEntitlement';
import {
  getReceiptPath,
  hashTransactionId,
  receiptRecordSchema,
  RECEIPTS_COLLECTION,
} from './receiptRecords';
import {validateReceipt} from './validateReceipt';

const PAGE_SIZE = 25;

function revokeSubscription(
  uid: string,
  transactionHash: string,
): Promise<void> {
  return runUserTransaction(uid, async transaction => {
    const entitlement = await readEntitlement(uid, transaction);
    if (
      entitlement &&
      hashTransactionId(entitlement.storeTransactionId) === transactionHash
    ) {
      transaction.update(getReference(getStatePath(uid, 'entitlement')), {
        status: 'expired',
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
    await revokeSubscription(uid, record.id);
  }
}

/** Asks the store about every subscription that is due. One that fails stays due for the next run. */
export async function refreshEntitlements(
  context: ServerContext,
): Promise<void> {
  const dueRecords = getFirestore()
    .collection(RECEIPTS_COLLECTION)
    .where('nextCheckAt', '<=', new Date(context.nowMs))
    .orderBy('nextCheckAt')
    .limit(PAGE_SIZE);

  let page = await dueRecords.get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map(record =>
        refreshEntitlement(context, record).catch(error =>
          logger.error(
            `Refresh failed for transactionHash=${record.id}`,
            error,
          ),
        ),
      ),
    );
    page = await dueRecords.startAfter(page.docs.at(-1)).get();
  }
}
