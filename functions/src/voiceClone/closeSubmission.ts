import {hasErrorCode} from '@sotto/domain/errors';
import {getFirestore, type Query} from 'firebase-admin/firestore';

import type {ServerContext} from '../platform/context';
import {getReference, readQuery} from '../platform/documents';
import {failSubmission, readCloneState} from './cloneState';
import {
  getEnrollmentJobPath,
  getSubmissionPath,
  type Submission,
  SUBMISSION_COLLECTION,
  submissionSchema,
} from './submission';

/** The next run takes the submissions beyond this. */
const MAX_SUBMISSION_COUNT = 200;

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

export async function closeSubmissions(
  context: ServerContext,
  query: Query,
): Promise<void> {
  const submissions = await readQuery(query, submissionSchema);
  await Promise.all(
    submissions.map(submission => closeSubmission(context, submission)),
  );
}

/** Closes each submission whose function died or never started. */
export function closeDeadSubmissions(context: ServerContext): Promise<void> {
  return closeSubmissions(
    context,
    getFirestore()
      .collectionGroup(SUBMISSION_COLLECTION)
      .where('deadline', '<', new Date(context.nowMs))
      .limit(MAX_SUBMISSION_COUNT),
  );
}
