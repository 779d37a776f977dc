import {getPrivatePath, getStatePath, getUserPath} from '@sotto/domain/paths';
import type {CallableRequest} from '@sotto/domain/schemas';
import {approveSessionContract, getSessionPath} from '@sotto/domain/sessions';
import {getFirestore} from 'firebase-admin/firestore';

import {readBalance} from '../../../functions/src/credits/ledger';
import {getReference} from '../../../functions/src/platform/documents';
import {runUserTransaction} from '../../../functions/src/platform/transactions';
import {renderSession} from '../../../functions/src/sessions/render/renderSession';
import {requireSessionDocuments} from '../../../functions/src/sessions/sessionDocuments';
import type {
  RenderResult,
  SpeechSynthesizer,
} from '../../../functions/src/speech/SpeechSynthesizer';
import {type AccountOptions, seedAccount} from '../../seed/seedAccount';
import {seedSession, type SessionSeed} from '../../seed/seedSession';
import type {TestServer} from './createTestServer';

export const FAKE_RENDER_RESULT: RenderResult = {
  audio: Buffer.from('audio'),
  durationSec: 300,
  timing: {lines: [], cycleDurationSec: null},
};

export function readSessionDocuments(uid: string, sessionId: string) {
  return runUserTransaction(uid, transaction =>
    requireSessionDocuments(transaction, uid, sessionId),
  );
}

/** Includes documents that have only subcollections left. */
export async function listDocumentIds(collectionPath: string) {
  const references = await getFirestore()
    .collection(collectionPath)
    .listDocuments();
  return references.map(({id}) => id);
}

export async function seedCloneStatus(
  uid: string,
  cloneStatus: 'pending' | 'ready',
) {
  await getReference(getStatePath(uid, 'voiceClone')).set({cloneStatus});
  await getReference(getPrivatePath(uid, 'voiceProfile')).set({
    serializedProfile: `profile-${uid}`,
  });
}

/** A stored session of `uid`, with the operations that tests perform on it. */
export async function addTestSession(
  server: TestServer,
  uid: string,
  seed?: SessionSeed,
) {
  const {id: sessionId} = await seedSession(uid, {lengthMin: 20, ...seed});
  const readDocuments = () => readSessionDocuments(uid, sessionId);
  const {script} = (await readDocuments()).draftScript;

  return {
    uid,
    sessionId,
    script,
    readSession: async () => (await readDocuments()).session,
    readScript: async () => (await readDocuments()).draftScript,
    readBalance: () => readBalance(uid),
    listFileIds: () =>
      listDocumentIds(`${getSessionPath(uid, sessionId)}/files`),
    listJobIds: () => listDocumentIds(getUserPath(uid, 'renderJobs')),

    approve: (
      overrides?: Partial<CallableRequest<typeof approveSessionContract>>,
    ) =>
      server.callFunction(uid, approveSessionContract, {
        sessionId,
        script,
        attemptNumber: 1,
        ...overrides,
      }),

    /** Runs what the job's trigger runs, with `renderScript` as the synthesizer. */
    async render(
      renderScript: SpeechSynthesizer['renderScript'],
      attemptNumber = 1,
    ) {
      const context = await server.createContext();
      const speechSynthesizer = {
        ...context.services.speechSynthesizer,
        renderScript,
      };
      await renderSession(
        {...context, services: {...context.services, speechSynthesizer}},
        {uid, sessionId, attemptNumber},
      );
    },
  };
}

/** A new account with one session: by default 30 credits and a 20-minute draft. */
export async function createTestSession(
  server: TestServer,
  seed?: SessionSeed,
  accountOptions?: AccountOptions,
) {
  const {uid} = await seedAccount(accountOptions);
  return addTestSession(server, uid, seed);
}
