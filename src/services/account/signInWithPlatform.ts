import {AppError, hasErrorCode} from '@sotto/domain/errors';
import {OAuthProvider, signInWithCredential} from 'firebase/auth';

import type {DeviceServices} from '../../device/DeviceServices';
import {sendRequest} from '../server/sendRequest';

/** Resolves without signing in when the user cancels. */
export async function signInWithPlatform(
  services: DeviceServices,
): Promise<void> {
  const {platformSignIn, firebase} = services;
  try {
    const token = await platformSignIn.requestIdentityToken();
    if (token !== null) {
      const credential = new OAuthProvider(
        platformSignIn.providerId,
      ).credential(token);
      await sendRequest(services, () =>
        signInWithCredential(firebase.auth, credential),
      );
    }
  } catch (error) {
    if (hasErrorCode(error, 'offline', 'timeout', 'rate-limited')) {
      throw error;
    }
    throw new AppError('platform-sign-in-failed', String(error));
  }
}
