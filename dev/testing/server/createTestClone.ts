import {getPrivatePath, getUserPath} from '@sotto/domain/paths';
import {
  deleteVoiceCloneContract,
  submitVoiceCloneContract,
  voiceProfileSchema,
} from '@sotto/domain/voiceClone';

import {readDocument} from '../../../functions/src/platform/documents';
import type {
  EnrollmentResult,
  SpeechSynthesizer,
} from '../../../functions/src/speech/SpeechSynthesizer';
import {readCloneState} from '../../../functions/src/voiceClone/cloneState';
import {runEnrollmentJob} from '../../../functions/src/voiceClone/runEnrollmentJob';
import {
  ENROLLMENT_JOB_COLLECTION,
  SUBMISSION_COLLECTION,
} from '../../../functions/src/voiceClone/submission';
import type {TestServer} from './createTestServer';
import {FAKE_RENDER_RESULT, listDocumentIds} from './sessionTestSupport';

export const TEST_RECORDINGS = ['one', 'two', 'three'].map(text =>
  Buffer.from(text),
);

export const READY_RESULT = {
  status: 'ready',
  serializedProfile: 'profile',
} satisfies EnrollmentResult;

export const NO_CLONE_DATA = {
  state: null,
  profile: null,
  submissionIds: [],
  jobIds: [],
};

/** The operations that tests perform on the voice clone of `uid`. */
export function createTestClone(server: TestServer, uid: string) {
  function submitRecordings(
    submissionId = 'first',
    recordings: Buffer[] = TEST_RECORDINGS,
  ) {
    return server.callFunction(uid, submitVoiceCloneContract, {
      submissionId,
      recordingsBase64: recordings.map(bytes => bytes.toString('base64')),
    });
  }

  /** Runs what the job's trigger runs, with `enrollVoice` as the synthesizer. */
  async function runJob(
    submissionId = 'first',
    enrollVoice: SpeechSynthesizer['enrollVoice'] = async () => READY_RESULT,
  ) {
    const context = await server.createContext();
    const speechSynthesizer = {
      ...context.services.speechSynthesizer,
      enrollVoice,
      renderScript: async () => FAKE_RENDER_RESULT,
    };
    await runEnrollmentJob(
      {...context, services: {...context.services, speechSynthesizer}},
      {uid, submissionId},
    );
  }

  return {
    uid,
    submitRecordings,
    runJob,
    async enroll(...[submissionId, enrollVoice]: Parameters<typeof runJob>) {
      await submitRecordings(submissionId);
      await runJob(submissionId, enrollVoice);
    },
    deleteClone: (shouldDeleteSessions?: boolean) =>
      server.callFunction(uid, deleteVoiceCloneContract, {
        shouldDeleteSessions,
      }),
    /** `submissionIds` has each submission with a document or a file left. */
    readData: async () => ({
      state: await readCloneState(uid),
      profile: await readDocument(
        getPrivatePath(uid, 'voiceProfile'),
        voiceProfileSchema,
      ),
      submissionIds: await listDocumentIds(
        getUserPath(uid, SUBMISSION_COLLECTION),
      ),
      jobIds: await listDocumentIds(
        getUserPath(uid, ENROLLMENT_JOB_COLLECTION),
      ),
    }),
  };
}
