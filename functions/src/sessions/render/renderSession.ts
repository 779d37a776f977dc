import {sessionFormatSchema} from '@sotto/domain/scripts';
import {getSessionPath} from '@sotto/domain/sessions';
import {getFirestore} from 'firebase-admin/firestore';

import type {ServerContext} from '../../platform/context';
import {getReference} from '../../platform/documents';
import {getJobDeadline} from '../../platform/jobDeadline';
import {logError} from '../../platform/logError';
import {runUserTransaction} from '../../platform/transactions';
import type {RenderResult} from '../../speech/SpeechSynthesizer';
import {
  readSession,
  requireSessionDocuments,
  updateScript,
  updateSession,
} from '../sessionDocuments';
import {assertVoiceAllowed, readVoiceSelection} from '../sessionVoice';
import {closeRenderJob} from './closeRenderJob';
import {createProgressWriter} from './createProgressWriter';
import {
  getRenderJobPath,
  isRenderingAttempt,
  type RenderAttempt,
} from './renderJob';

/** A trigger can be delivered more than once. Only the first delivery gets true. */
function claimRenderJob(
  {nowMs}: ServerContext,
  attempt: RenderAttempt,
): Promise<boolean> {
  const reference = getReference(getRenderJobPath(attempt));
  return getFirestore().runTransaction(async transaction => {
    const job = await transaction.get(reference);
    if (!job.exists || job.get('isClaimed')) {
      return false;
    }
    transaction.update(reference, {
      isClaimed: true,
      deadline: getJobDeadline(nowMs),
    });
    return true;
  });
}

function writeProgress(
  attempt: RenderAttempt,
  renderProgress: number,
): Promise<void> {
  const {uid, sessionId} = attempt;
  return runUserTransaction(uid, async transaction => {
    const session = await readSession(transaction, uid, sessionId);
    if (session && isRenderingAttempt(session, attempt)) {
      updateSession(transaction, uid, sessionId, {renderProgress});
    }
  });
}

async function synthesizeAudio(
  {services}: ServerContext,
  attempt: RenderAttempt,
): Promise<RenderResult> {
  const {uid, sessionId} = attempt;
  const {session, draftScript} = await runUserTransaction(uid, transaction =>
    requireSessionDocuments(transaction, uid, sessionId),
  );
  const request = {
    format: sessionFormatSchema.parse(session),
    script: draftScript.script,
    durationSec: session.lengthMin * 60,
    voice: await readVoiceSelection(uid, session.voiceId),
  };
  const progressWriter = createProgressWriter(progress =>
    writeProgress(attempt, progress),
  );
  return services.speechSynthesizer
    .renderScript(request, progressWriter.reportProgress)
    .finally(progressWriter.waitUntilIdle);
}

async function publishAudio(
  {services}: ServerContext,
  attempt: RenderAttempt,
  {audio, durationSec, timing}: RenderResult,
): Promise<void> {
  const {uid, sessionId} = attempt;
  const audioPath = await services.fileStore.saveFile(
    getSessionPath(uid, sessionId),
    audio,
  );
  await runUserTransaction(uid, async transaction => {
    const session = await readSession(transaction, uid, sessionId);
    if (session === null || !isRenderingAttempt(session, attempt)) {
      return;
    }
    // The user can delete their clone while it is speaking.
    await assertVoiceAllowed(
      transaction,
      uid,
      session.voiceId,
      session.modality,
    );
    updateScript(transaction, uid, sessionId, {timing});
    updateSession(transaction, uid, sessionId, {
      status: 'ready',
      renderProgress: 1,
      audioPath,
      durationSec,
    });
  });
}

export async function renderSession(
  context: ServerContext,
  attempt: RenderAttempt,
): Promise<void> {
  if (!(await claimRenderJob(context, attempt))) {
    return;
  }
  try {
    const result = await synthesizeAudio(context, attempt);
    await publishAudio(context, attempt, result);
  } catch (error) {
    logError(`The job at path=${getRenderJobPath(attempt)} failed`, error);
  }
  await closeRenderJob(context, attempt);
}
