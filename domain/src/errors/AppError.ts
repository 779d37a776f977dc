import {z} from 'zod';

import {safetyCategorySchema} from '../safety';
import {ERROR_CODES, type ErrorCode} from './errorCodes';

const errorDetailsSchema = z.object({
  /** Zero-based index of the script line or list item that caused the error. */
  lineIndex: z.number().optional(),
  safetyCategory: safetyCategorySchema.optional(),
  retryAfterSec: z.number().optional(),
  remainingAttemptCount: z.number().optional(),
  creditCost: z.number().optional(),
});

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** The form in which an AppError travels from a function to the app. */
export const serializedErrorSchema = z.object({
  code: z.enum(ERROR_CODES),
  details: errorDetailsSchema,
});

/** `message` reaches logs, so it must not contain text that a user wrote. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
