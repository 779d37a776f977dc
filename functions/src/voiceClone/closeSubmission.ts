import {hasErrorCode} from '@sotto/domain/errors';

import type {ServerContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {forEachDeadJob} from '../platform/jobDeadline';
import {failSubmission, readCloneState} from './cloneState';
import {
  getEnrollmentJobPath,
  getSubmissionPath,
  type Submission,
  SUBMISSION_COLLECTION,
  submissionSchema,
} from './submission';

function ignoreDeletedAccount(error: unknown): void {
  if (!hasErrorCode(error, 'account-deleted')) {
    throw error;
  }
}

/**
 * Fails a submission that is still pending, and purges its files unless the working clone was made
 * from them. The deadline is deleted last, so the schedule repeats an interrupted call.
 */
export async function closeSubmission(
  {services}: ServerContext,
  submission: Submission,
): Promise<void> {
  await failSubmission(submission, {
    reason: 'interrupted',
    promptIndex: null,
  }).catch(ignoreDeletedAccount);
  const state = await readCloneState(submission.uid);
  if (state?.enrollment?.submissionId !== submission.submissionId) {
    await services.fileStore.deleteFiles(getSubmissionPath(submission));
  }
  await getReference(getEnrollmentJobPath(submission)).delete();
  await getReference(getSubmissionPath(submission)).delete();
}

/** Closes each submission whose function died or never started. */
export function closeDeadSubmissions(context: ServerContext): Promise<void> {
  return forEachDeadJob(
    SUBMISSION_COLLECTION,
    submissionSchema,
    context.nowMs,
    submission => closeSubmission(context, submission),
  );
}
