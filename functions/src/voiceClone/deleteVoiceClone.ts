import {getPrivatePath, getUserPath} from '@sotto/domain/paths';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import type {deleteVoiceCloneContract} from '@sotto/domain/voiceClone';
import {CLONE_VOICE_ID} from '@sotto/domain/voices';
import {getFirestore} from 'firebase-admin/firestore';

import type {UserContext} from '../platform/context';
import {getReference, readQuery} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {queueSessionDeletions} from '../sessions/sessionDeletionJobs';
import {getCloneStatePath, readCloneState} from './cloneState';
import {closeSubmission} from './closeSubmission';
import {
  setSubmissionDeadline,
  SUBMISSION_COLLECTION,
  submissionSchema,
} from './submission';

/** Drafts and failed sessions hold no audio, so they stay. */
async function listCloneSessionIds(uid: string): Promise<string[]> {
  const {docs} = await getFirestore()
    .collection(getUserPath(uid, 'sessions'))
    .where('voiceId', '==', CLONE_VOICE_ID)
    .where('status', 'in', ['rendering', 'ready'])
    .select()
    .get();
  return docs.map(({id}) => id);
}

/** Needs no membership. */
export async function deleteVoiceClone(
  context: UserContext,
  {shouldDeleteSessions}: ParsedRequest<typeof deleteVoiceCloneContract>,
): Promise<CallableResponse<typeof deleteVoiceCloneContract>> {
  const {uid, nowMs} = context;
  const sessionIds = shouldDeleteSessions ? await listCloneSessionIds(uid) : [];
  await runUserTransaction(uid, async transaction => {
    const state = await readCloneState(uid, transaction);
    if (state?.enrollment) {
      const {submissionId} = state.enrollment;
      setSubmissionDeadline(transaction, {uid, submissionId}, nowMs);
    }
    transaction.delete(getReference(getCloneStatePath(uid)));
    transaction.delete(getReference(getPrivatePath(uid, 'voiceProfile')));
    if (sessionIds.length > 0) {
      queueSessionDeletions(transaction, context, sessionIds);
    }
  });
  const submissions = await readQuery(
    getFirestore().collection(getUserPath(uid, SUBMISSION_COLLECTION)),
    submissionSchema,
  );
  await Promise.all(
    submissions.map(submission => closeSubmission(context, submission)),
  );
  return {};
}
