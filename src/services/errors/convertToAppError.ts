import {
  AppError,
  type ErrorCode,
  serializedErrorSchema,
} from '@sotto/domain/errors';
import {z} from 'zod';

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.unknown().optional(),
});

const FIREBASE_CODES: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'timeout',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-token-expired': 'unauthenticated',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports an unreachable server as `internal`. Our own errors carry details.
  'functions/internal': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'timeout',
  'not-found': 'not-found',
  'permission-denied': 'permission-denied',
  unauthenticated: 'unauthenticated',
  unavailable: 'timeout',
};

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  const serverError = serializedErrorSchema.safeParse(
    firebaseError?.details,
  ).data;
  if (serverError) {
    return new AppError(serverError.code, String(error), serverError.details);
  }
  const code = firebaseError && FIREBASE_CODES[firebaseError.code];
  return new AppError(code ?? 'internal', String(error));
}
