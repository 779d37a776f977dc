import {getPrivatePath, getUserPath} from '@sotto/domain/paths';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import type {deleteVoiceCloneContract} from '@sotto/domain/voiceClone';
import {CLONE_VOICE_ID} from '@sotto/domain/voices';
import {getFirestore} from 'firebase-admin/firestore';

import type {UserContext} from '../platform/context';
import {getReference, readQuery} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {deleteSession} from '../sessions/deleteSession';
import {getCloneStatePath, readCloneState} from './cloneState';
import {closeSubmission} from './closeSubmission';
import {
  setSubmissionDeadline,
  SUBMISSION_COLLECTION,
  submissionSchema,
} from './submission';

const SESSION_PAGE_SIZE = 20;

/** Drafts and failed sessions hold no audio, so they stay. */
async function deleteCloneSessions(context: UserContext): Promise<void> {
  const {docs} = await getFirestore()
    .collection(getUserPath(context.uid, 'sessions'))
    .where('voiceId', '==', CLONE_VOICE_ID)
    .where('status', 'in', ['rendering', 'ready'])
    .limit(SESSION_PAGE_SIZE)
    .get();
  await Promise.all(
    docs.map(({id}) => deleteSession(context, {sessionId: id})),
  );
  if (docs.length === SESSION_PAGE_SIZE) {
    await deleteCloneSessions(context);
  }
}

/** Needs no membership. The sessions go first, so an interrupted call leaves a clone to delete again. */
export async function deleteVoiceClone(
  context: UserContext,
  {shouldDeleteSessions}: ParsedRequest<typeof deleteVoiceCloneContract>,
): Promise<CallableResponse<typeof deleteVoiceCloneContract>> {
  const {uid, nowMs} = context;
  if (shouldDeleteSessions) {
    await deleteCloneSessions(context);
  }
  await runUserTransaction(uid, async transaction => {
    const state = await readCloneState(uid, transaction);
    if (state?.enrollment) {
      const {submissionId} = state.enrollment;
      setSubmissionDeadline(transaction, {uid, submissionId}, nowMs);
    }
    transaction.delete(getReference(getCloneStatePath(uid)));
    transaction.delete(getReference(getPrivatePath(uid, 'voiceProfile')));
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
