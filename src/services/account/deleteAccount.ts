import {deleteAccountContract} from '@sotto/domain/account';
import {hasErrorCode} from '@sotto/domain/errors';

import type {AccountScope} from '../AccountScope';
import {callFunction} from '../server/callFunction';
import {sendRequest} from '../server/sendRequest';
import {scheduleDeviceCleanup, signOutAccount} from './signOutAccount';

type DeletionOutcome = 'deleted' | 'deleted-without-revocation' | 'cancelled';

async function revokeAppleTokens(
  scope: AccountScope,
): Promise<'revoked' | 'cancelled' | 'failed' | 'not-linked'> {
  const {
    firebase: {auth},
    platformSignIn,
  } = scope;
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user?.providerData.some(({providerId}) => providerId === 'apple.com')) {
    return 'not-linked';
  }
  const idToken = await sendRequest(scope, () => user.getIdToken());
  // Deletion must not depend on Apple, whose sheet also fails on Android.
  return platformSignIn
    .revokeAppleTokens({apiKey: auth.config.apiKey, idToken})
    .catch(() => 'failed');
}

/** Cancelling Apple's sheet leaves the account as it is. */
export async function deleteAccount(
  scope: AccountScope,
): Promise<DeletionOutcome> {
  const revocation = await revokeAppleTokens(scope);
  if (revocation === 'cancelled') {
    return 'cancelled';
  }
  // After a lost response Firebase Auth signs out by itself, which would leave the drafts on the device.
  await scheduleDeviceCleanup(scope);
  try {
    await callFunction(scope, deleteAccountContract, {});
    await signOutAccount(scope);
  } catch (error) {
    // An earlier call succeeded, and its response was lost. callFunction has signed out.
    if (!hasErrorCode(error, 'account-deleted')) {
      throw error;
    }
  }
  return revocation === 'failed' ? 'deleted-without-revocation' : 'deleted';
}
