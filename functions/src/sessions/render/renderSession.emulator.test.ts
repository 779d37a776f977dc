import {
  getAccountDeletionPath,
  getStatePath,
  getUserPath,
} from '@sotto/domain/paths';
import {deleteSessionContract, getSessionPath} from '@sotto/domain/sessions';
import {MINUTE_MS} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';
import {describe, expect, test, vi} from 'vitest';

import type {SessionSeed} from '../../../../dev/seed/seedSession';
import {createTestServer} from '../../../../dev/testing/server/createTestServer';
import {
  createTestSession,
  FAKE_RENDER_RESULT,
  listDocumentIds,
  seedCloneStatus,
} from '../../../../dev/testing/server/sessionTestSupport';
import {getReference} from '../../platform/documents';
import {JOB_TIMEOUT_MS} from '../../platform/jobDeadline';
import {masterSpeech} from '../../speech/signal/masterSpeech';
import {closeDeadRenders} from './closeDeadRenders';

const server = await createTestServer();

const resolveRender = async () => FAKE_RENDER_RESULT;
const rejectRender = () => Promise.reject(new Error('Synthesis failed'));

async function createApprovedSession(seed?: SessionSeed) {
  const session = await createTestSession(server, seed);
  if (seed?.voiceId === 'clone') {
    await seedCloneStatus(session.uid, 'ready');
  }
  await session.approve();
  return session;
}

async function runCleanupAfter(durationMs: number) {
  await server.advanceClock(durationMs);
  await closeDeadRenders(await server.createContext());
}

describe('a successful render', () => {
  test('the session becomes ready with audio of its length', async () => {
    const session = await createApprovedSession({lengthMin: 5});

    await session.render(server.services.speechSynthesizer.renderScript);

    const {status, durationSec, audioPath} = await session.readSession();
    const audio = await server.services.fileStore.readFile(String(audioPath));
    expect(status).toBe('ready');
    expect(durationSec).toBeCloseTo(300, 0);
    expect(audio?.length).toBeGreaterThan(50_000);
    expect((await session.readScript()).timing?.lines).toHaveLength(
      session.script.length,
    );
  });

  test('progress is visible before the render ends', async () => {
    const session = await createApprovedSession();
    let finishRender = () => {};

    const render = session.render((_request, onProgress) => {
      onProgress?.(0.4);
      return new Promise(resolve => {
        finishRender = () => resolve(FAKE_RENDER_RESULT);
      });
    });

    await expect
      .poll(session.readSession, {timeout: 60_000, interval: 500})
      .toMatchObject({status: 'rendering', renderProgress: 0.4});
    finishRender();
    await render;
  });

  test('a job delivered twice renders once', async () => {
    const session = await createApprovedSession();
    const secondRender = vi.fn(resolveRender);

    await session.render(async () => {
      await session.render(secondRender);
      return FAKE_RENDER_RESULT;
    });

    expect(secondRender).not.toHaveBeenCalled();
    expect(await session.readSession()).toMatchObject({status: 'ready'});
  });

  test("a clone is rendered from its owner's profile", async () => {
    const session = await createApprovedSession({
      modality: 'subliminal',
      voiceId: 'clone',
    });
    const renderScript = vi.fn(resolveRender);

    await session.render(renderScript);

    expect(renderScript).toHaveBeenCalledWith(
      expect.objectContaining({
        voice: {kind: 'clone', serializedProfile: `profile-${session.uid}`},
      }),
      expect.any(Function),
    );
  });
});

describe('a failed render', () => {
  test('approve, failure and retry give balances 30, 26, 30, 26', async () => {
    const session = await createTestSession(server);
    const balances = [await session.readBalance()];

    await session.approve();
    balances.push(await session.readBalance());
    await session.render(rejectRender);
    balances.push(await session.readBalance());
    await session.approve({attemptNumber: 2});
    await session.render(resolveRender, 2);
    balances.push(await session.readBalance());

    expect(balances).toEqual([30, 26, 30, 26]);
    expect(await session.readSession()).toMatchObject({status: 'ready'});
  });

  test('a late repeat of the first approve does not debit again', async () => {
    const session = await createApprovedSession();
    await session.render(rejectRender);

    await session.approve();

    expect(await session.readBalance()).toBe(30);
  });

  test('a line that comes out silent fails the session and refunds it', async () => {
    const session = await createApprovedSession();

    await session.render(async () => {
      const silentSamples = new Float32Array(24_000);
      return {
        ...FAKE_RENDER_RESULT,
        audio: Buffer.from(masterSpeech(silentSamples).buffer),
      };
    });

    expect(await session.readSession()).toMatchObject({status: 'failed'});
    expect(await session.readBalance()).toBe(30);
  });

  test('a failed job is refunded once, however often it is delivered or cleaned up', async () => {
    const session = await createApprovedSession();

    await session.render(rejectRender);
    await session.render(rejectRender);
    await runCleanupAfter(JOB_TIMEOUT_MS + MINUTE_MS);

    expect(await session.readBalance()).toBe(30);
  });
});

describe('a dead render', () => {
  test('the schedule fails and refunds it after the timeout', async () => {
    const session = await createApprovedSession();

    await server.advanceClock(JOB_TIMEOUT_MS + MINUTE_MS);
    await server.runSchedules();

    expect(await session.readSession()).toMatchObject({status: 'failed'});
    expect(await session.readBalance()).toBe(30);
    expect(await session.listJobIds()).toEqual([]);
  });

  test('a malformed job does not block its refund', async () => {
    const session = await createApprovedSession();
    await getReference(getUserPath('other', 'renderJobs', 'malformed')).set({
      deadline: new Date(0),
    });

    await runCleanupAfter(JOB_TIMEOUT_MS + MINUTE_MS);

    expect(await session.readBalance()).toBe(30);
  });

  test('a render within its timeout is left running', async () => {
    const session = await createApprovedSession();

    await runCleanupAfter(JOB_TIMEOUT_MS - 2 * MINUTE_MS);

    expect(await session.readSession()).toMatchObject({status: 'rendering'});
  });

  test('a render that ends after its refund publishes nothing', async () => {
    const session = await createApprovedSession();

    await session.render(async () => {
      await runCleanupAfter(JOB_TIMEOUT_MS + MINUTE_MS);
      return FAKE_RENDER_RESULT;
    });

    expect(await session.readSession()).toMatchObject({
      status: 'failed',
      audioPath: null,
    });
    expect(await session.listFileIds()).toEqual([]);
  });
});

describe('deletion during a render', () => {
  test('a deleted session is refunded once and leaves no file or row', async () => {
    const session = await createApprovedSession();
    const {uid, sessionId} = session;

    await session.render(async (_request, onProgress) => {
      await server.callFunction(uid, deleteSessionContract, {sessionId});
      onProgress?.(0.5);
      return FAKE_RENDER_RESULT;
    });

    expect(await session.readBalance()).toBe(30);
    for (const collectionId of ['sessions', 'scripts', 'renderJobs']) {
      expect(await listDocumentIds(getUserPath(uid, collectionId))).toEqual([]);
    }
  });

  test('the schedule removes the file of a deleted session whose render died', async () => {
    const {uid, sessionId, listFileIds} = await createApprovedSession();
    await server.callFunction(uid, deleteSessionContract, {sessionId});
    await server.services.fileStore.saveFile(
      getSessionPath(uid, sessionId),
      FAKE_RENDER_RESULT.audio,
    );

    await runCleanupAfter(JOB_TIMEOUT_MS + MINUTE_MS);

    expect(await listFileIds()).toEqual([]);
  });

  test('a deleted account is left with no file or row', async () => {
    const session = await createApprovedSession();
    const userReference = getReference(getUserPath(session.uid));

    await session.render(async (_request, onProgress) => {
      await getReference(getAccountDeletionPath(session.uid)).set({});
      await getFirestore().recursiveDelete(userReference);
      onProgress?.(0.5);
      return FAKE_RENDER_RESULT;
    });

    expect(await userReference.listCollections()).toEqual([]);
  });

  test('a deleted clone is not published, and the session is refunded', async () => {
    const session = await createApprovedSession({
      modality: 'subliminal',
      voiceId: 'clone',
    });

    await session.render(async () => {
      await getReference(getStatePath(session.uid, 'voiceClone')).delete();
      return FAKE_RENDER_RESULT;
    });

    expect(await session.listFileIds()).toEqual([]);
    expect(await session.readBalance()).toBe(30);
  });
});
