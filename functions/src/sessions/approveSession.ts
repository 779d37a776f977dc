import {AppError} from '@sotto/domain/errors';
import {getStatePath} from '@sotto/domain/paths';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {
  type approveSessionContract,
  findVoicingError,
  hasSameLines,
  type Session,
} from '@sotto/domain/sessions';
import type {Transaction} from 'firebase-admin/firestore';

import {authorizeMemberCall} from '../billing/authorizeMemberCall';
import {requireMembership} from '../billing/requireMembership';
import type {UserContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {getJobDeadline} from '../platform/jobDeadline';
import {runUserTransaction} from '../platform/transactions';
import {getRateLimitPath} from '../platform/userRateLimits';
import {screenLines} from '../safety/screenLines';
import {assertContentAllowed} from './assertContentAllowed';
import {assertScriptStorable} from './assertScriptStorable';
import {
  appendPassageIds,
  getHeardPassagesPath,
  readHeardPassageIds,
  writeHeardPassageIds,
} from './heardPassages';
import {getRenderJobPath} from './render/renderJob';
import {
  assertProgramRenderAvailable,
  writeAttemptEntry,
} from './sessionCredits';
import {
  listSessionPaths,
  requireSessionDocuments,
  type SessionDocuments,
  updateScript,
  updateSession,
} from './sessionDocuments';
import {assertVoiceAllowed} from './sessionVoice';

type ApprovalRequest = ParsedRequest<typeof approveSessionContract>;

function assertApprovable(
  session: Session,
  {script, attemptNumber}: ApprovalRequest,
): void {
  const isAwaitingApproval =
    session.status === 'draft' || session.status === 'failed';
  if (!isAwaitingApproval || attemptNumber !== session.attemptNumber + 1) {
    throw new AppError(
      'session-not-editable',
      `attemptNumber=${attemptNumber} cannot follow attemptNumber=${session.attemptNumber} with status=${session.status}`,
    );
  }
  const voicingError = findVoicingError(script, session, session.lengthMin);
  if (voicingError !== null) {
    throw voicingError;
  }
}

function isRepeatedRequest(
  {session, draftScript}: SessionDocuments,
  {attemptNumber, script}: ApprovalRequest,
): boolean {
  return (
    attemptNumber <= session.attemptNumber &&
    hasSameLines(script, draftScript.script)
  );
}

/** Commits before the screening, which can take seconds. Returns false for a request that has already succeeded. */
function authorizeApproval(
  context: UserContext,
  request: ApprovalRequest,
): Promise<boolean> {
  const {uid} = context;
  const {sessionId} = request;
  return runUserTransaction(
    uid,
    async transaction => {
      const documents = await requireSessionDocuments(
        transaction,
        uid,
        sessionId,
      );
      if (isRepeatedRequest(documents, request)) {
        return false;
      }
      await authorizeMemberCall(transaction, context, 'approval');
      return true;
    },
    [
      ...listSessionPaths(uid, sessionId),
      getStatePath(uid, 'entitlement'),
      getRateLimitPath(uid, 'approval'),
    ],
  );
}

async function startAttempt(
  transaction: Transaction,
  {uid, nowMs}: UserContext,
  request: ApprovalRequest,
): Promise<void> {
  const {sessionId, attemptNumber, script} = request;
  const {session, draftScript} = await requireSessionDocuments(
    transaction,
    uid,
    sessionId,
  );
  if (isRepeatedRequest({session, draftScript}, request)) {
    return;
  }
  assertApprovable(session, request);
  const [heardPassageIds] = await Promise.all([
    readHeardPassageIds(transaction, uid),
    requireMembership(uid, transaction),
    assertVoiceAllowed(transaction, uid, session.voiceId, session.modality),
  ]);
  if (session.source === 'program') {
    await assertProgramRenderAvailable(transaction, uid, nowMs);
  }

  const attempt = {uid, sessionId, attemptNumber};
  await writeAttemptEntry(transaction, attempt, {
    reason: 'session',
    creditCost: session.creditCost,
    nowMs,
  });
  updateScript(transaction, uid, sessionId, {
    script,
    isEdited: draftScript.isEdited || !hasSameLines(script, draftScript.script),
  });
  updateSession(transaction, uid, sessionId, {
    status: 'rendering',
    attemptNumber,
    renderProgress: 0,
  });
  writeHeardPassageIds(
    transaction,
    uid,
    appendPassageIds(heardPassageIds, draftScript.passageIds),
  );
  transaction.create(getReference(getRenderJobPath(attempt)), {
    ...attempt,
    isClaimed: false,
    deadline: getJobDeadline(nowMs),
  });
}

export async function approveSession(
  context: UserContext,
  request: ApprovalRequest,
): Promise<CallableResponse<typeof approveSessionContract>> {
  const {uid} = context;
  assertScriptStorable(request.script);
  if (!(await authorizeApproval(context, request))) {
    return {};
  }
  const safety = await screenLines(request.script.map(({line}) => line));
  assertContentAllowed(safety, request.isConfirmed);
  await runUserTransaction(
    uid,
    transaction => startAttempt(transaction, context, request),
    [
      ...listSessionPaths(uid, request.sessionId),
      getStatePath(uid, 'entitlement'),
      getStatePath(uid, 'balance'),
      getHeardPassagesPath(uid),
    ],
  );
  return {};
}
