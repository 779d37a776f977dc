import {getPresencePath} from '@sotto/domain/live';
import {getUserPath} from '@sotto/domain/paths';
import {FirebaseAuthError, getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {releaseReceipts} from '../billing/releaseReceipts';
import {getReference} from '../platform/documents';

function ignoreMissingUser(error: unknown): void {
  if (!(
    error instanceof FirebaseAuthError && error.code === 'auth/user-not-found'
  )) {
    throw error;
  }
}

/** Idempotent. Afterwards a new account can use the email address and the subscription. */
export async function releaseIdentity(uid: string): Promise<void> {
  await getAuth().deleteUser(uid).catch(ignoreMissingUser);
  await releaseReceipts(uid);
}

/** Idempotent. Any record of a uid outside users/{uid} must be removed here. */
export async function eraseAccount(uid: string): Promise<void> {
  await releaseIdentity(uid);
  await getReference(getPresencePath(uid)).delete();
  await getFirestore().recursiveDelete(getReference(getUserPath(uid)));
}
