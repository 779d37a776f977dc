import {AppError} from '@sotto/domain/errors';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {
  type approveSessionContract,
  findVoicingError,
  hasSameLines,
  type Session,
} from '@sotto/domain/sessions';
import type {Transaction} from 'firebase-admin/firestore';

import {requireMembership} from '../billing/requireMembership';
import type {UserContext} from '../platform/context';
import {getReference, runUserTransaction} from '../platform/documents';
import {getJobDeadline} from '../platform/jobDeadline';
import {screenLines} from '../safety/screenLines';
import {assertContentAllowed} from './assertContentAllowed';
import {assertScriptStorable} from './assertScriptStorable';
import {
  appendPassageIds,
  readHeardPassageIds,
  writeHeardPassageIds,
} from './heardPassages';
import {getRenderJobPath} from './render/renderJob';
import {
  assertProgramRenderAvailable,
  writeAttemptEntry,
} from './sessionCredits';
import {
  requireSessionDocuments,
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
  const isRepeatedRequest =
    attemptNumber <= session.attemptNumber &&
    hasSameLines(script, draftScript.script);
  if (isRepeatedRequest) {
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
  assertScriptStorable(request.script);
  const safety = await screenLines(request.script.map(({line}) => line));
  assertContentAllowed(safety, request.isConfirmed);
  await runUserTransaction(context.uid, transaction =>
    startAttempt(transaction, context, request),
  );
  return {};
}
