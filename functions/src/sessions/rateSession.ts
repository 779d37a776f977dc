import {AppError} from '@sotto/domain/errors';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import type {rateSessionContract} from '@sotto/domain/sessions';

import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/transactions';
import {readSession, updateSession} from './sessionDocuments';

export function rateSession(
  {uid}: UserContext,
  {sessionId, ...ratings}: ParsedRequest<typeof rateSessionContract>,
): Promise<CallableResponse<typeof rateSessionContract>> {
  return runUserTransaction(uid, async transaction => {
    const session = await readSession(transaction, uid, sessionId);
    if (session?.modality !== 'eft' || session.status !== 'ready') {
      throw new AppError(
        'not-found',
        `sessionId=${sessionId} is not a ready tapping session`,
      );
    }
    updateSession(transaction, uid, sessionId, ratings);
    return {};
  });
}
