import {
  capsuleSchema,
  getCapsulePath,
  getCapsulesPath,
  getDeliveryMs,
} from '@sotto/domain/capsules';
import {getUserPath} from '@sotto/domain/paths';
import {profileSchema} from '@sotto/domain/profile';
import {getFirestore} from 'firebase-admin/firestore';

import {getReference, readDocument, readQuery} from '../platform/documents';

/**
 * Sets `dueAt` from the stored zone, so repeated or reordered events give one result.
 * It only updates existing documents, and so cannot restore a deleted account.
 */
export function rescheduleCapsules(uid: string): Promise<void> {
  const sealedQuery = getFirestore()
    .collection(getCapsulesPath(uid))
    .where('status', '==', 'sealed');
  return getFirestore().runTransaction(async transaction => {
    const profile = await readDocument(
      getUserPath(uid),
      profileSchema,
      transaction,
    );
    if (!profile) {
      return;
    }
    const capsules = await readQuery(sealedQuery, capsuleSchema, transaction);
    for (const {id, deliverOn} of capsules) {
      transaction.update(getReference(getCapsulePath(uid, id)), {
        dueAt: new Date(getDeliveryMs(deliverOn, profile.timezone)),
      });
    }
  });
}
