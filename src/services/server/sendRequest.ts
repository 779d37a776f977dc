import {AppError} from '@sotto/domain/errors';
import pTimeout from 'p-timeout';

import type {RequestScope} from '../AccountScope';
import {convertToAppError} from '../errors/convertToAppError';

export const REQUEST_TIMEOUT_MS = 10_000;

function getCurrentUid({firebase}: RequestScope): string | undefined {
  return firebase.auth.currentUser?.uid;
}

/** Work that outlasts a sign-out would otherwise use the next account's token, or store its response on the device. */
function assertSameAccount(scope: RequestScope): void {
  if (scope.uid !== undefined && getCurrentUid(scope) !== scope.uid) {
    throw new AppError('unauthenticated', `uid=${scope.uid} is not signed in`);
  }
}

/** Every call, one-time read and write goes through this, so each fails with an AppError and none hangs. */
export async function sendRequest<Result>(
  scope: RequestScope,
  startRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  // At launch, requests start before Firebase Auth has restored the login.
  const isSignedIn = getCurrentUid(scope) !== undefined;
  if (isSignedIn) {
    assertSameAccount(scope);
  }
  if (!scope.network.isOnline()) {
    throw new AppError('offline', 'The device has no network connection');
  }
  try {
    const result = await pTimeout(startRequest(), {
      milliseconds: timeoutMs,
      message: new AppError(
        'timeout',
        `No response within timeoutMs=${timeoutMs}`,
      ),
    });
    if (isSignedIn) {
      assertSameAccount(scope);
    }
    return result;
  } catch (error) {
    throw convertToAppError(error);
  }
}
