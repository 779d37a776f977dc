import {CLONE_PREVIEW} from '@sotto/content/clonePreview';
import {getPrivatePath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {ServerContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {logError} from '../platform/logError';
import {
  failSubmission,
  getCloneStatePath,
  updatePendingSubmission,
} from './cloneState';
import {closeSubmission} from './closeSubmission';
import {
  getEnrollmentJobPath,
  getSubmissionPath,
  setSubmissionDeadline,
  type Submission,
} from './submission';

const enrollmentJobSchema = z.object({samplePaths: z.array(z.string())});
type EnrollmentJob = z.infer<typeof enrollmentJobSchema>;

/** A trigger can be delivered more than once. The first delivery deletes the job, so the others get null. */
function claimEnrollmentJob(
  {nowMs}: ServerContext,
  submission: Submission,
): Promise<EnrollmentJob | null> {
  const jobPath = getEnrollmentJobPath(submission);
  return getFirestore().runTransaction(async transaction => {
    const job = await readDocument(jobPath, enrollmentJobSchema, transaction);
    if (job) {
      transaction.delete(getReference(jobPath));
      setSubmissionDeadline(transaction, submission, nowMs);
    }
    return job;
  });
}

async function readSample(
  {services}: ServerContext,
  samplePath: string,
): Promise<Buffer> {
  const sample = await services.fileStore.readFile(samplePath);
  if (sample === null) {
    throw new Error(`No file exists at samplePath=${samplePath}`);
  }
  return sample;
}

/** Returns the preview's file path. */
async function savePreview(
  {services}: ServerContext,
  submission: Submission,
  serializedProfile: string,
): Promise<string> {
  const {audio} = await services.speechSynthesizer.renderScript({
    ...CLONE_PREVIEW,
    format: {modality: 'subliminal', style: null, ending: null},
    voice: {kind: 'clone', serializedProfile},
  });
  return services.fileStore.saveFile(getSubmissionPath(submission), audio);
}

async function publishClone(
  context: ServerContext,
  submission: Submission,
  serializedProfile: string,
): Promise<void> {
  const {uid, submissionId} = submission;
  const previewPath = await savePreview(context, submission, serializedProfile);
  const replacedSubmission = await updatePendingSubmission(
    submission,
    (transaction, {enrollment}) => {
      transaction.set(getReference(getPrivatePath(uid, 'voiceProfile')), {
        serializedProfile,
      });
      transaction.set(getReference(getCloneStatePath(uid)), {
        cloneStatus: 'ready',
        latestSubmission: {submissionId, isPending: false, failure: null},
        enrollment: {
          submissionId,
          previewPath,
          enrolledAt: new Date(context.nowMs),
        },
      });
      const previousSubmission = enrollment && {
        uid,
        submissionId: enrollment.submissionId,
      };
      if (previousSubmission) {
        setSubmissionDeadline(transaction, previousSubmission, context.nowMs);
      }
      return previousSubmission;
    },
  );
  if (replacedSubmission) {
    await closeSubmission(context, replacedSubmission);
  }
}

export async function runEnrollmentJob(
  context: ServerContext,
  submission: Submission,
): Promise<void> {
  const job = await claimEnrollmentJob(context, submission);
  if (job === null) {
    return;
  }
  try {
    const result = await context.services.speechSynthesizer.enrollVoice(
      await Promise.all(job.samplePaths.map(path => readSample(context, path))),
    );
    if (result.status === 'ready') {
      await publishClone(context, submission, result.serializedProfile);
    } else {
      await failSubmission(submission, {
        reason: result.failure,
        promptIndex: result.promptIndex,
      });
    }
  } catch (error) {
    logError(
      `The job at path=${getEnrollmentJobPath(submission)} failed`,
      error,
    );
  }
  await closeSubmission(context, submission);
}
