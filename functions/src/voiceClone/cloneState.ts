import {getStatePath} from '@sotto/domain/paths';
import {
  type CloneFailure,
  type CloneState,
  cloneStateSchema,
} from '@sotto/domain/voiceClone';
import type {Transaction} from 'firebase-admin/firestore';

import {getReference, readDocument} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import type {Submission} from './submission';

export function getCloneStatePath(uid: string): string {
  return getStatePath(uid, 'voiceClone');
}

export function readCloneState(
  uid: string,
  transaction?: Transaction,
): Promise<CloneState | null> {
  return readDocument(getCloneStatePath(uid), cloneStateSchema, transaction);
}

/** Gives null without running `update` when the submission has ended, or was replaced or deleted. */
export function updatePendingSubmission<Result>(
  {uid, submissionId}: Submission,
  update: (transaction: Transaction, state: CloneState) => Result,
): Promise<Result | null> {
  return runUserTransaction(uid, async transaction => {
    const state = await readCloneState(uid, transaction);
    const isPending =
      state?.latestSubmission.submissionId === submissionId &&
      state.latestSubmission.isPending;
    return isPending ? update(transaction, state) : null;
  });
}

export async function failSubmission(
  submission: Submission,
  failure: CloneFailure,
): Promise<void> {
  const {uid, submissionId} = submission;
  await updatePendingSubmission(submission, (transaction, state) => {
    transaction.update(getReference(getCloneStatePath(uid)), {
      cloneStatus: state.enrollment ? 'ready' : 'failed',
      latestSubmission: {submissionId, isPending: false, failure},
    });
  });
}
