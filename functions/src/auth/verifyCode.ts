import {randomUUID, timingSafeEqual} from 'node:crypto';

import type {verifyCodeContract} from '@sotto/domain/auth';
import {AppError} from '@sotto/domain/errors';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {getAuth} from 'firebase-admin/auth';
import type {Transaction} from 'firebase-admin/firestore';

import type {ServerContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {runRefusableTransaction} from '../platform/transactions';
import {findOrCreateUser} from './findOrCreateUser';
import {
  createKeyedHash,
  getSignInCodePath,
  signInCodeRecordSchema,
} from './signInCodes';

type VerifyCodeRequest = ParsedRequest<typeof verifyCodeContract>;

function createAttemptError(remainingAttemptCount: number): AppError {
  return new AppError(
    remainingAttemptCount === 0 ? 'code-attempts-exceeded' : 'code-incorrect',
    `The code was refused with remainingAttemptCount=${remainingAttemptCount}`,
    {remainingAttemptCount},
  );
}

/** Returns a refusal instead of throwing it, because a throw would roll back the attempt count. */
async function consumeCode(
  transaction: Transaction,
  {services: {secrets}, nowMs}: ServerContext,
  {email, code, requestId = randomUUID()}: VerifyCodeRequest,
): Promise<AppError | null> {
  const path = getSignInCodePath(secrets, email);
  const requestIdHash = createKeyedHash(secrets, requestId);
  const record = await readDocument(path, signInCodeRecordSchema, transaction);
  if (record === null || record.expiresAt <= nowMs) {
    return new AppError('code-expired', 'The address has no unexpired code');
  }
  if (record.requestIdHash !== null && record.requestIdHash !== requestIdHash) {
    return new AppError('code-expired', 'Another requestId used the code');
  }
  if (record.remainingAttemptCount === 0) {
    return createAttemptError(0);
  }

  const codeHash = createKeyedHash(secrets, email, code);
  if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(record.codeHash))) {
    const remainingAttemptCount = record.remainingAttemptCount - 1;
    transaction.update(getReference(path), {remainingAttemptCount});
    return createAttemptError(remainingAttemptCount);
  }
  transaction.update(getReference(path), {requestIdHash});
  return null;
}

export async function verifyCode(
  context: ServerContext,
  request: VerifyCodeRequest,
): Promise<CallableResponse<typeof verifyCodeContract>> {
  await runRefusableTransaction(transaction =>
    consumeCode(transaction, context, request),
  );
  const {uid} = await findOrCreateUser(request.email);
  return {token: await getAuth().createCustomToken(uid)};
}
