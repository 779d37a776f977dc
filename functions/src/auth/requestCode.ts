import {randomInt} from 'node:crypto';

import {
  CODE_DIGIT_COUNT,
  CODE_LIFETIME_MIN,
  CODE_RESEND_DELAY_SEC,
  type requestCodeContract,
} from '@sotto/domain/auth';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';

import {consumeRateLimit} from '../platform/consumeRateLimit';
import type {PublicContext, ServerContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {sendCodeMail} from './sendCodeMail';
import {createKeyedHash, getSignInCodePath} from './signInCodes';

const MAX_ATTEMPT_COUNT = 5;

const RATE_LIMITS = {
  email: [
    {maxCount: 5, windowMs: HOUR_MS},
    {maxCount: 1, windowMs: CODE_RESEND_DELAY_SEC * SECOND_MS},
  ],
  // An office, a campus or a mobile carrier puts many users behind one address.
  ipAddress: [{maxCount: 120, windowMs: HOUR_MS}],
};

function countRequest(
  {services, nowMs}: ServerContext,
  limitName: keyof typeof RATE_LIMITS,
  limitedValue: string,
): Promise<void> {
  const path = `rateLimits/${createKeyedHash(services.secrets, limitName, limitedValue)}`;
  return getFirestore().runTransaction(transaction =>
    consumeRateLimit(transaction, path, RATE_LIMITS[limitName], nowMs),
  );
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(
    CODE_DIGIT_COUNT,
    '0',
  );
}

/** Replaces any earlier code. The response does not reveal whether `email` has an account. */
export async function requestCode(
  context: PublicContext,
  {email}: ParsedRequest<typeof requestCodeContract>,
): Promise<CallableResponse<typeof requestCodeContract>> {
  const {secrets, mailer} = context.services;
  await countRequest(context, 'ipAddress', context.ipAddress);
  await countRequest(context, 'email', email);

  const code = generateCode();
  await getReference(getSignInCodePath(secrets, email)).set({
    codeHash: createKeyedHash(secrets, email, code),
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
    requestIdHash: null,
    expiresAt: new Date(context.nowMs + CODE_LIFETIME_MIN * MINUTE_MS),
  });
  await sendCodeMail(mailer, email, code);
  return {};
}
