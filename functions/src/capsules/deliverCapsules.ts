import {
  CAPSULE_COLLECTION,
  capsuleSchema,
  getCapsulePath,
  getDeliveryMs,
} from '@sotto/domain/capsules';
import {hasErrorCode} from '@sotto/domain/errors';
import {getUserPath} from '@sotto/domain/paths';
import {profileSchema} from '@sotto/domain/profile';
import type {EpochMs} from '@sotto/domain/schemas';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type {ServerContext} from '../platform/context';
import {
  getReference,
  readDocument,
  runUserTransaction,
} from '../platform/documents';
import {sendCapsulePushes} from './pushDevices';

export const DELIVERY_PAGE_SIZE = 50;

/** Gives true to the one caller that changes the status. */
function markDelivered(
  uid: string,
  capsuleId: string,
  nowMs: EpochMs,
): Promise<boolean> {
  const path = getCapsulePath(uid, capsuleId);
  return runUserTransaction(uid, async transaction => {
    const [capsule, profile] = await Promise.all([
      readDocument(path, capsuleSchema, transaction),
      readDocument(getUserPath(uid), profileSchema, transaction),
    ]);
    if (capsule?.status !== 'sealed' || !profile) {
      return false;
    }
    // `dueAt` is stale between a change of zone and the run of rescheduleCapsules.
    const deliveryMs = getDeliveryMs(capsule.deliverOn, profile.timezone);
    if (nowMs < deliveryMs) {
      transaction.update(getReference(path), {dueAt: new Date(deliveryMs)});
      return false;
    }
    transaction.update(getReference(path), {
      status: 'delivered',
      dueAt: FieldValue.delete(),
    });
    return true;
  });
}

/** Never rejects, so one failure blocks no other capsule. The next run repeats a failed delivery. */
async function deliverCapsule(
  context: ServerContext,
  path: string,
): Promise<void> {
  const [, uid, , capsuleId] = path.split('/');
  try {
    if (await markDelivered(uid, capsuleId, context.nowMs)) {
      await sendCapsulePushes(context, uid, capsuleId);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'account-deleted')) {
      logger.error(`Delivery failed for path=${path}`, error);
    }
  }
}

/** Only a sealed capsule has `dueAt`, so the query reads due capsules and no others. */
export async function deliverCapsules(context: ServerContext): Promise<void> {
  const dueQuery = getFirestore()
    .collectionGroup(CAPSULE_COLLECTION)
    .where('dueAt', '<=', new Date(context.nowMs))
    .orderBy('dueAt')
    .limit(DELIVERY_PAGE_SIZE);
  let pageQuery = dueQuery;
  while (true) {
    const {docs} = await pageQuery.get();
    await Promise.all(docs.map(({ref}) => deliverCapsule(context, ref.path)));
    if (docs.length < DELIVERY_PAGE_SIZE) {
      return;
    }
    pageQuery = dueQuery.startAfter(docs.at(-1));
  }
}
