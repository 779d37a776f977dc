import {getMonth} from '@sotto/domain/catalog';
import type {EpochMs} from '@sotto/domain/schemas';
import {getFirestore} from 'firebase-admin/firestore';

/** Publishes the library items whose `releaseMonth` has begun in UTC. */
export function releaseDueItems(nowMs: EpochMs): Promise<void> {
  const firestore = getFirestore();
  return firestore.runTransaction(async transaction => {
    const scheduledItems = await transaction.get(
      firestore.collection('libraryItems').where('status', '==', 'scheduled'),
    );
    scheduledItems.docs
      .filter(item => item.get('releaseMonth') <= getMonth(nowMs))
      .forEach(item =>
        transaction.update(item.ref, {status: 'published', isPublished: true}),
      );
  });
}
