import {getUserPath} from '@sotto/domain/paths';
import {CLONE_VOICE_ID} from '@sotto/domain/voices';
import {expect, test} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {seedSession} from '../../../dev/seed/seedSession';
import {
  createTestClone,
  NO_CLONE_DATA,
} from '../../../dev/testing/server/createTestClone';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {
  addTestSession,
  FAKE_RENDER_RESULT,
  listDocumentIds,
} from '../../../dev/testing/server/sessionTestSupport';
import {JOB_TIMEOUT_MS} from '../platform/jobDeadline';
import {finishSessionDeletions} from '../sessions/sessionDeletionJobs';

const CLONE_SESSION = {
  modality: 'subliminal',
  voiceId: CLONE_VOICE_ID,
} as const;

const server = await createTestServer();

async function createReadyClone() {
  const clone = createTestClone(server, (await seedAccount()).uid);
  await clone.enroll();
  return clone;
}

async function addReadyCloneSession(uid: string) {
  const session = await addTestSession(server, uid, CLONE_SESSION);
  await session.approve();
  await session.render(async () => FAKE_RENDER_RESULT);
  return session;
}

/** Includes a session that has only its audio left. */
function listSessionIds(uid: string) {
  return listDocumentIds(getUserPath(uid, 'sessions'));
}

/** No trigger fires on the test server, so the schedule runs them. */
async function runDeletionJobs() {
  await server.advanceClock(JOB_TIMEOUT_MS + 1000);
  await finishSessionDeletions(await server.createContext());
}

test('deletion purges the samples, the profile and the status', async () => {
  const clone = await createReadyClone();

  await clone.deleteClone();

  expect(await clone.readData()).toEqual(NO_CLONE_DATA);
});

test('deletion needs neither a membership nor a clone', async () => {
  const {uid} = await seedAccount({status: 'expired'});

  await expect(createTestClone(server, uid).deleteClone()).resolves.toEqual({});
});

test('the call leaves the sessions to a job', async () => {
  const clone = await createReadyClone();
  const {sessionId} = await addReadyCloneSession(clone.uid);

  await clone.deleteClone();

  expect(await listSessionIds(clone.uid)).toEqual([sessionId]);
});

test('by default, a session in the cloned voice is deleted with its audio', async () => {
  const clone = await createReadyClone();
  await addReadyCloneSession(clone.uid);

  await clone.deleteClone();
  await runDeletionJobs();

  expect(await listSessionIds(clone.uid)).toEqual([]);
});

test('shouldDeleteSessions=false keeps that session and its audio', async () => {
  const clone = await createReadyClone();
  const session = await addReadyCloneSession(clone.uid);

  await clone.deleteClone(false);
  await runDeletionJobs();

  expect((await session.readSession()).status).toBe('ready');
  expect(await session.listFileIds()).toHaveLength(1);
});

test('drafts and sessions in other voices stay', async () => {
  const clone = await createReadyClone();
  await seedSession(clone.uid, {id: 'draft', ...CLONE_SESSION});
  await seedSession(clone.uid, {id: 'stock', status: 'rendering'});

  await clone.deleteClone();
  await runDeletionJobs();

  expect(await listSessionIds(clone.uid)).toEqual(['draft', 'stock']);
});

test('a session that is rendering in the cloned voice is refunded', async () => {
  const clone = await createReadyClone();
  const session = await addTestSession(server, clone.uid, CLONE_SESSION);
  await session.approve();

  await clone.deleteClone();
  await runDeletionJobs();

  expect(await session.readBalance()).toBe(30);
});
