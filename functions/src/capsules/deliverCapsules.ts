import {
  CAPSULE_COLLECTION,
  capsuleSchema,
  getCapsulePath,
  getDeliveryMs,
} from '@sotto/domain/capsules';
import {getUserPath} from '@sotto/domain/paths';
import {profileSchema} from '@sotto/domain/profile';
import type {EpochMs} from '@sotto/domain/schemas';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';

import type {ServerContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {forEachDocument} from '../platform/forEachDocument';
import {runUserTransaction} from '../platform/transactions';
import {sendCapsulePushes} from './pushDevices';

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

async function deliverCapsule(
  context: ServerContext,
  path: string,
): Promise<void> {
  const [, uid, , capsuleId] = path.split('/');
  if (await markDelivered(uid, capsuleId, context.nowMs)) {
    await sendCapsulePushes(context, uid, capsuleId);
  }
}

/** Only a sealed capsule has `dueAt`, so the query reads due capsules and no others. */
export function deliverCapsules(context: ServerContext): Promise<void> {
  return forEachDocument(
    getFirestore()
      .collectionGroup(CAPSULE_COLLECTION)
      .where('dueAt', '<=', new Date(context.nowMs)),
    ({ref}) => deliverCapsule(context, ref.path),
  );
}
