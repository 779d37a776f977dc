import {hasErrorCode} from '@sotto/domain/errors';
import type {EpochMs} from '@sotto/domain/schemas';
import {getSessionPath, type SessionStatus} from '@sotto/domain/sessions';

import type {ServerContext} from '../../platform/context';
import {getReference} from '../../platform/documents';
import {runUserTransaction} from '../../platform/transactions';
import {writeAttemptEntry} from '../sessionCredits';
import {readSession, updateSession} from '../sessionDocuments';
import {
  getRenderJobPath,
  isRenderingAttempt,
  type RenderAttempt,
} from './renderJob';

/** Returns the status that the session has afterwards. */
async function failUnfinishedAttempt(
  attempt: RenderAttempt,
  nowMs: EpochMs,
): Promise<SessionStatus | 'deleted'> {
  const {uid, sessionId} = attempt;
  try {
    return await runUserTransaction(uid, async transaction => {
      const session = await readSession(transaction, uid, sessionId);
      if (session === null || !isRenderingAttempt(session, attempt)) {
        return session?.status ?? 'deleted';
      }
      await writeAttemptEntry(transaction, attempt, {
        reason: 'refund',
        creditCost: session.creditCost,
        nowMs,
      });
      updateSession(transaction, uid, sessionId, {status: 'failed'});
      return 'failed';
    });
  } catch (error) {
    if (hasErrorCode(error, 'account-deleted')) {
      return 'deleted';
    }
    throw error;
  }
}

/** Ends an attempt, however it went. The job is deleted last, so the cleanup repeats an interrupted call. */
export async function closeRenderJob(
  {services}: ServerContext,
  attempt: RenderAttempt,
): Promise<void> {
  // A render takes minutes, so the refund is dated now and not at the start of the invocation.
  const status = await failUnfinishedAttempt(
    attempt,
    await services.clock.getNow(),
  );
  if (status === 'failed' || status === 'deleted') {
    await services.fileStore.deleteFiles(
      getSessionPath(attempt.uid, attempt.sessionId),
    );
  }
  await getReference(getRenderJobPath(attempt)).delete();
}
