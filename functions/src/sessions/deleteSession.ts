import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {
  type deleteSessionContract,
  getScriptPath,
  getSessionPath,
  sessionSchema,
} from '@sotto/domain/sessions';

import type {ServerContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {writeAttemptEntry} from './sessionCredits';
import {readSession} from './sessionDocuments';

/** A session that is rendering is refunded. Its job stays, to remove the audio that it may still save. */
export async function deleteSession(
  {uid, nowMs, services}: ServerContext & {uid: string},
  {sessionId}: ParsedRequest<typeof deleteSessionContract>,
): Promise<CallableResponse<typeof deleteSessionContract>> {
  const sessionPath = getSessionPath(uid, sessionId);
  // Finished audio goes before its row, so an interrupted call can be repeated from the list.
  const wasReady =
    (await readDocument(sessionPath, sessionSchema))?.status === 'ready';
  if (wasReady) {
    await services.fileStore.deleteFiles(sessionPath);
  }
  await runUserTransaction(uid, async transaction => {
    const session = await readSession(transaction, uid, sessionId);
    if (session?.status === 'rendering') {
      const {attemptNumber, creditCost} = session;
      await writeAttemptEntry(
        transaction,
        {uid, sessionId, attemptNumber},
        {reason: 'refund', creditCost, nowMs},
      );
    }
    transaction.delete(getReference(sessionPath));
    transaction.delete(getReference(getScriptPath(uid, sessionId)));
  });
  if (!wasReady) {
    // A render can have finished since the first read.
    await services.fileStore.deleteFiles(sessionPath);
  }
  return {};
}
