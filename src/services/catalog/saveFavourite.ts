import {getUserPath} from '@sotto/domain/paths';
import {deleteDoc, doc, serverTimestamp, setDoc} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';

export function saveFavourite(
  scope: AccountScope,
  itemId: string,
  isFavourite: boolean,
): Promise<void> {
  const reference = doc(
    scope.firebase.firestore,
    getUserPath(scope.uid, 'favourites', itemId),
  );
  return sendRequest(scope, () =>
    isFavourite
      ? setDoc(reference, {createdAt: serverTimestamp()})
      : deleteDoc(reference),
  );
}
