import {getUserPath} from '@sotto/domain/paths';
import {type Affirmation, affirmationTextSchema} from '@sotto/domain/profile';
import {
  deleteDoc,
  doc,
  type DocumentReference,
  type WriteBatch,
  writeBatch,
} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';

export function getAffirmationReference(
  {firebase, uid}: AccountScope,
  id: string,
): DocumentReference {
  return doc(firebase.firestore, getUserPath(uid, 'affirmations', id));
}

export function createAffirmationBatch(
  scope: AccountScope,
  affirmations: Affirmation[],
): WriteBatch {
  const batch = writeBatch(scope.firebase.firestore);
  for (const {id, text, showInWidget, order} of affirmations) {
    batch.set(getAffirmationReference(scope, id), {
      text: affirmationTextSchema.parse(text),
      showInWidget,
      order,
    });
  }
  return batch;
}

export function saveAffirmations(
  scope: AccountScope,
  affirmations: Affirmation[],
): Promise<void> {
  return sendRequest(scope, () =>
    createAffirmationBatch(scope, affirmations).commit(),
  );
}

export function deleteAffirmation(
  scope: AccountScope,
  id: string,
): Promise<void> {
  return sendRequest(scope, () =>
    deleteDoc(getAffirmationReference(scope, id)),
  );
}
