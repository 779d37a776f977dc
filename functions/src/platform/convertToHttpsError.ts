import {AppError, type ErrorCode} from '@sotto/domain/errors';
import {GrpcStatus} from 'firebase-admin/firestore';
import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/v2/https';

import {logError} from './logError';

const HTTPS_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'permission-denied': 'permission-denied',
  'membership-required': 'permission-denied',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  contention: 'aborted',
  internal: 'internal',
};

function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  if (
    error instanceof Error &&
    'code' in error &&
    error.code === GrpcStatus.ABORTED
  ) {
    return new AppError(
      'contention',
      'The transaction was aborted after repeated contention',
    );
  }
  logError('Unhandled error', error);
  return new AppError('internal', 'Internal error');
}

export function convertToHttpsError(error: unknown): HttpsError {
  const {code, message, details} = convertToAppError(error);
  return new HttpsError(HTTPS_CODES[code] ?? 'failed-precondition', message, {
    code,
    // The callable protocol encodes an undefined field as null, which the app's schema rejects.
    details: Object.fromEntries(
      Object.entries(details).filter(([, value]) => value !== undefined),
    ),
  });
}
