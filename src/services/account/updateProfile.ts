import {getUserPath} from '@sotto/domain/paths';
import type {Profile} from '@sotto/domain/profile';
import {doc, updateDoc} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';

export function updateProfile(
  scope: AccountScope,
  changes: Partial<Omit<Profile, 'birthDate' | 'createdAt'>>,
): Promise<void> {
  return sendRequest(scope, () =>
    updateDoc(doc(scope.firebase.firestore, getUserPath(scope.uid)), changes),
  );
}
