import {AppError} from '@sotto/domain/errors';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';

/** As set by gRPC, Node, the Admin SDK and nodemailer. */
const errorCodesSchema = z
  .object({
    code: z.union([z.string(), z.number()]).optional(),
    responseCode: z.number().optional(),
  })
  .catch({});

function summarizeError(error: Error): string {
  if (error instanceof AppError) {
    return `${error.code}: ${error.message}`;
  }
  if (error instanceof z.ZodError) {
    const [{path, code}] = error.issues;
    return `field "${path.join('.')}" failed with ${code}`;
  }
  return JSON.stringify(errorCodesSchema.parse(error));
}

function listStackFrames({stack = '', message}: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
}

/** Omits the message of any error but an AppError, because a library's message can quote its input. */
export function describeError(error: unknown): string {
  return error instanceof Error
    ? [
        `${error.name} ${summarizeError(error)}`,
        ...listStackFrames(error),
      ].join('\n')
    : `A value of type=${typeof error} was thrown`;
}

/** Every caught error is logged through this. `message` must not contain text that a user wrote. */
export function logError(message: string, error: unknown): void {
  logger.write({
    severity: 'ERROR',
    message: `${message}: ${describeError(error)}`,
  });
}
