import {encryptedBodySchema, getCapsuleBodyPath} from '@sotto/domain/capsules';
import {hasErrorCode} from '@sotto/domain/errors';
import {doc, getDocFromServer} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';
import {decryptBody} from './bodyCipher';
import {loadCapsuleKey} from './loadCapsuleKey';

/** Decrypts a delivered or opened capsule and leaves its status unchanged. A corrupt body gives null. */
export async function readCapsuleBody(
  scope: AccountScope,
  capsuleId: string,
): Promise<string | null> {
  const path = getCapsuleBodyPath(scope.uid, capsuleId);
  const key = await loadCapsuleKey(scope);
  const snapshot = await sendRequest(scope, () =>
    getDocFromServer(doc(scope.firebase.firestore, path)),
  );
  try {
    return decryptBody(
      encryptedBodySchema.parse(snapshot.data()),
      capsuleId,
      key,
    );
  } catch (error) {
    if (hasErrorCode(error, 'capsule-corrupt')) {
      return null;
    }
    throw error;
  }
}
