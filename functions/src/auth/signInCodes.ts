import {createHmac} from 'node:crypto';

import {timestampSchema} from '@sotto/domain/schemas';
import {z} from 'zod';

import type {Secrets} from '../platform/ServerServices';

export const signInCodeRecordSchema = z.object({
  codeHash: z.string(),
  remainingAttemptCount: z.number().int(),
  /** The hash of the requestId that used the code. Null while it is unused. */
  requestIdHash: z.string().nullable(),
  expiresAt: timestampSchema,
});

/** HMAC-SHA-256. Codes, addresses and IP addresses are few enough to enumerate against an unkeyed hash. */
export function createKeyedHash(secrets: Secrets, ...values: string[]): string {
  return createHmac('sha256', secrets.getCodeHashKey())
    .update(JSON.stringify(values))
    .digest('hex');
}

export function getSignInCodePath(secrets: Secrets, email: string): string {
  return `signInCodes/${createKeyedHash(secrets, email)}`;
}
