import {AppError} from '@sotto/domain/errors';
import pTimeout from 'p-timeout';

import type {RequestScope} from '../AccountScope';
import {convertToAppError} from '../errors/convertToAppError';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Work that outlasts a sign-out would otherwise be sent with the next account's token. */
function assertSameAccount({uid, firebase}: RequestScope): void {
  const {currentUser} = firebase.auth;
  if (uid !== undefined && currentUser !== null && currentUser.uid !== uid) {
    throw new AppError('unauthenticated', `uid=${uid} is not signed in`);
  }
}

/** Every call, one-time read and write goes through this, so each fails with an AppError and none hangs. */
export async function sendRequest<Result>(
  scope: RequestScope,
  startRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  assertSameAccount(scope);
  if (!scope.network.isOnline()) {
    throw new AppError('offline', 'The device has no network connection');
  }
  try {
    return await pTimeout(startRequest(), {
      milliseconds: timeoutMs,
      message: new AppError(
        'timeout',
        `No response within timeoutMs=${timeoutMs}`,
      ),
    });
  } catch (error) {
    throw convertToAppError(error);
  }
}
