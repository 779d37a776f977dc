import {getUserPath} from '@sotto/domain/paths';
import type {EpochMs} from '@sotto/domain/schemas';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getReference} from '../platform/documents';
import {getJobDeadline} from '../platform/jobDeadline';

export const SUBMISSION_COLLECTION = 'cloneSubmissions';
export const ENROLLMENT_JOB_COLLECTION = 'enrollmentJobs';

export const submissionSchema = z.object({
  uid: z.string(),
  submissionId: z.string(),
});
export type Submission = z.infer<typeof submissionSchema>;

/** This path owns the submission's samples and preview. */
export function getSubmissionPath({uid, submissionId}: Submission): string {
  return getUserPath(uid, SUBMISSION_COLLECTION, submissionId);
}

/** Creating this document triggers the enrollment. */
export function getEnrollmentJobPath({uid, submissionId}: Submission): string {
  return getUserPath(uid, ENROLLMENT_JOB_COLLECTION, submissionId);
}

/** Records that `closeSubmission` is due. The schedule calls it if no function has by the deadline. */
export function setSubmissionDeadline(
  transaction: Transaction,
  {uid, submissionId}: Submission,
  nowMs: EpochMs,
): void {
  transaction.set(getReference(getSubmissionPath({uid, submissionId})), {
    uid,
    submissionId,
    deadline: getJobDeadline(nowMs),
  });
}
