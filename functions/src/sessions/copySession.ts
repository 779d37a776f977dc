import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import type {copySessionContract} from '@sotto/domain/sessions';

import {requireMembership} from '../billing/requireMembership';
import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/transactions';
import {consumeUserRateLimit} from '../platform/userRateLimits';
import {isSessionIdTaken} from './sessionCredits';
import {
  createDraftSession,
  requireSessionDocuments,
  writeSessionDocuments,
} from './sessionDocuments';

export function copySession(
  {uid, nowMs}: UserContext,
  {sessionId, draftId}: ParsedRequest<typeof copySessionContract>,
): Promise<CallableResponse<typeof copySessionContract>> {
  return runUserTransaction(uid, async transaction => {
    const [{session, draftScript}, isIdTaken] = await Promise.all([
      requireSessionDocuments(transaction, uid, sessionId),
      isSessionIdTaken(transaction, uid, draftId),
      requireMembership(uid, transaction),
    ]);
    if (!isIdTaken) {
      await consumeUserRateLimit(transaction, {uid, nowMs}, 'generation');
      writeSessionDocuments(transaction, uid, {
        // A copy of a program session is not part of the program, so it costs credits.
        session: createDraftSession({
          ...session,
          id: draftId,
          source: 'create',
          createdAt: nowMs,
        }),
        draftScript: {...draftScript, timing: null},
      });
    }
    return {};
  });
}
