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
import {screenLines} from '../safety/screenLines';
import {
  appendPassageIds,
  readHeardPassageIds,
  writeHeardPassageIds,
} from './heardPassages';
import {getRenderDeadline, getRenderJobPath} from './render/renderJob';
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

async function assertScriptSafe({
  script,
  isConfirmed,
}: ApprovalRequest): Promise<void> {
  const result = await screenLines(script.map(({line}) => line));
  if (
    result.verdict === 'allow' ||
    (result.verdict === 'confirm' && isConfirmed)
  ) {
    return;
  }
  const {verdict, safetyCategory, lineIndex} = result;
  throw new AppError(
    verdict === 'refuse' ? 'content-refused' : 'confirmation-required',
    `The line at lineIndex=${lineIndex} has verdict=${verdict}`,
    {safetyCategory, lineIndex: lineIndex ?? undefined},
  );
}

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
    deadline: getRenderDeadline(nowMs),
  });
}

export async function approveSession(
  context: UserContext,
  request: ApprovalRequest,
): Promise<CallableResponse<typeof approveSessionContract>> {
  await assertScriptSafe(request);
  await runUserTransaction(context.uid, transaction =>
    startAttempt(transaction, context, request),
  );
  return {};
}
