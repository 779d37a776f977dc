import {AppError} from '@sotto/domain/errors';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {
  MAX_RECORDING_BYTE_COUNT,
  type submitVoiceCloneContract,
} from '@sotto/domain/voiceClone';

import {requireMembership} from '../billing/requireMembership';
import type {UserContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {consumeUserRateLimit} from '../platform/userRateLimits';
import {
  getCloneStatePath,
  readCloneState,
  updatePendingSubmission,
} from './cloneState';
import {closeSubmission} from './closeSubmission';
import {
  getEnrollmentJobPath,
  getSubmissionPath,
  setSubmissionDeadline,
  type Submission,
} from './submission';

function parseRecording(recordingBase64: string, promptIndex: number): Buffer {
  const recording = Buffer.from(recordingBase64, 'base64');
  if (recording.length > MAX_RECORDING_BYTE_COUNT) {
    throw new AppError(
      'recording-too-large',
      `The recording at promptIndex=${promptIndex} has byteCount=${recording.length}`,
      {lineIndex: promptIndex},
    );
  }
  return recording;
}

/** Makes `submission` the pending one. Returns false when an earlier call already has. */
function openSubmission(
  {uid, nowMs}: UserContext,
  submission: Submission,
): Promise<boolean> {
  const {submissionId} = submission;
  return runUserTransaction(uid, async transaction => {
    await requireMembership(uid, transaction);
    const state = await readCloneState(uid, transaction);
    if (
      state?.latestSubmission.submissionId === submissionId ||
      state?.enrollment?.submissionId === submissionId
    ) {
      return false;
    }
    await consumeUserRateLimit(transaction, {uid, nowMs}, 'clone');
    setSubmissionDeadline(transaction, submission, nowMs);
    transaction.set(
      getReference(getCloneStatePath(uid)),
      {
        cloneStatus: state?.enrollment ? 'ready' : 'pending',
        latestSubmission: {submissionId, isPending: true, failure: null},
      },
      {merge: true},
    );
    return true;
  });
}

/** Returns false when the submission was replaced or deleted while its samples were being saved. */
async function queueEnrollment(
  {services}: UserContext,
  submission: Submission,
  recordings: Buffer[],
): Promise<boolean> {
  const samplePaths: string[] = [];
  // One at a time, so that no file is still being saved when a failure starts the purge.
  for (const recording of recordings) {
    samplePaths.push(
      await services.fileStore.saveFile(
        getSubmissionPath(submission),
        recording,
      ),
    );
  }
  const isQueued = await updatePendingSubmission(submission, transaction => {
    transaction.set(getReference(getEnrollmentJobPath(submission)), {
      samplePaths,
    });
    return true;
  });
  return isQueued ?? false;
}

export async function submitVoiceClone(
  context: UserContext,
  {
    submissionId,
    recordingsBase64,
  }: ParsedRequest<typeof submitVoiceCloneContract>,
): Promise<CallableResponse<typeof submitVoiceCloneContract>> {
  const recordings = recordingsBase64.map(parseRecording);
  const submission = {uid: context.uid, submissionId};
  if (!(await openSubmission(context, submission))) {
    return {};
  }
  let isQueued = false;
  try {
    isQueued = await queueEnrollment(context, submission, recordings);
  } finally {
    if (!isQueued) {
      await closeSubmission(context, submission);
    }
  }
  return {};
}
