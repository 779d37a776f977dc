import {getUserPath} from '@sotto/domain/paths';
import {
  copySessionContract,
  deleteSessionContract,
  rateSessionContract,
  updateDraftContract,
} from '@sotto/domain/sessions';
import {describe, expect, test} from 'vitest';

import type {SessionSeed} from '../../../dev/seed/seedSession';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {seedCallLog} from '../../../dev/testing/server/seedCallLog';
import {
  createTestSession,
  FAKE_RENDER_RESULT,
  listDocumentIds,
  readSessionDocuments,
} from '../../../dev/testing/server/sessionTestSupport';
import {getRateLimitPath} from '../platform/userRateLimits';

const server = await createTestServer();

async function createReadySession(seed?: SessionSeed) {
  const session = await createTestSession(server, seed);
  await session.approve();
  await session.render(async () => FAKE_RENDER_RESULT);
  return session;
}

describe('updateDraft', () => {
  const script = [{line: 'I have all the time I need.'}];

  test('it stores the edited script', async () => {
    const {uid, sessionId, readScript} = await createTestSession(server);

    await server.callFunction(uid, updateDraftContract, {
      sessionId,
      generationId: sessionId,
      script,
    });

    expect(await readScript()).toMatchObject({script, isEdited: true});
  });

  test('it ignores edits of an earlier generation', async () => {
    const draft = await createTestSession(server);

    await server.callFunction(draft.uid, updateDraftContract, {
      sessionId: draft.sessionId,
      generationId: 'earlier',
      script,
    });

    expect((await draft.readScript()).script).toEqual(draft.script);
  });

  test('it changes the voice', async () => {
    const {uid, sessionId, readSession} = await createTestSession(server);

    await server.callFunction(uid, updateDraftContract, {
      sessionId,
      generationId: sessionId,
      script,
      voiceId: 'ellis',
    });

    expect(await readSession()).toMatchObject({voiceId: 'ellis'});
  });

  test('it stores 600 lines of 400 emoji', async () => {
    const {uid, sessionId, readScript} = await createTestSession(server);

    await server.callFunction(uid, updateDraftContract, {
      sessionId,
      generationId: sessionId,
      script: Array(600).fill({line: '🌙'.repeat(400)}),
    });

    expect((await readScript()).script).toHaveLength(600);
  });

  test('it refuses a script that would exceed the size of a document', async () => {
    const {uid, sessionId} = await createTestSession(server);
    const line = '🌙'.repeat(400);

    await expect(
      server.callFunction(uid, updateDraftContract, {
        sessionId,
        generationId: sessionId,
        script: Array(600).fill({line, userPhrases: [line]}),
      }),
    ).rejects.toMatchObject({code: 'script-too-long'});
  });

  test('it refuses an approved session', async () => {
    const {uid, sessionId} = await createTestSession(server, {
      status: 'rendering',
    });

    await expect(
      server.callFunction(uid, updateDraftContract, {
        sessionId,
        generationId: sessionId,
        script,
      }),
    ).rejects.toMatchObject({code: 'session-not-editable'});
  });
});

describe('copySession', () => {
  async function copySession(uid: string, sessionId: string, draftId = 'copy') {
    await server.callFunction(uid, copySessionContract, {sessionId, draftId});
    return readSessionDocuments(uid, draftId);
  }

  test('it makes a draft and leaves the original playable', async () => {
    const original = await createReadySession();

    const copy = await copySession(original.uid, original.sessionId);

    expect(copy).toMatchObject({
      session: {status: 'draft', attemptNumber: 0, audioPath: null},
      draftScript: {script: original.script, timing: null},
    });
    expect(await original.readSession()).toMatchObject({status: 'ready'});
  });

  test('a copy of a program session costs credits', async () => {
    const {uid, sessionId} = await createTestSession(server, {
      source: 'program',
    });

    const {session} = await copySession(uid, sessionId);

    expect(session).toMatchObject({source: 'create', creditCost: 4});
  });

  test('it counts toward the limit of 60 drafts an hour', async () => {
    const {uid, sessionId} = await createTestSession(server);
    await seedCallLog(getRateLimitPath(uid, 'generation'), 60);

    await expect(copySession(uid, sessionId)).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  test('it never overwrites an existing session', async () => {
    const {uid, sessionId} = await createReadySession();

    const {session} = await copySession(uid, sessionId, sessionId);

    expect(session.status).toBe('ready');
  });
});

describe('rateSession', () => {
  const ratings = {ratingBefore: 8, ratingAfter: 3};

  test('it stores the ratings of a tapping session', async () => {
    const {uid, sessionId, readSession} = await createReadySession({
      modality: 'eft',
    });

    await server.callFunction(uid, rateSessionContract, {
      sessionId,
      ...ratings,
    });

    expect(await readSession()).toMatchObject(ratings);
  });

  test('it refuses another modality', async () => {
    const {uid, sessionId} = await createReadySession();

    await expect(
      server.callFunction(uid, rateSessionContract, {sessionId, ...ratings}),
    ).rejects.toMatchObject({code: 'not-found'});
  });
});

describe('deleteSession', () => {
  test('it removes the row, the script and the audio', async () => {
    const {uid, sessionId} = await createReadySession();

    await server.callFunction(uid, deleteSessionContract, {sessionId});

    expect(await listDocumentIds(getUserPath(uid, 'sessions'))).toEqual([]);
    expect(await listDocumentIds(getUserPath(uid, 'scripts'))).toEqual([]);
  });

  test('a failure to remove the audio leaves the row, for a second attempt', async () => {
    const {uid, sessionId, readSession} = await createReadySession();
    const failingServer = await createTestServer({
      fileStore: {
        ...server.services.fileStore,
        deleteFiles: () => Promise.reject(new Error('Unavailable')),
      },
    });

    await expect(
      failingServer.callFunction(uid, deleteSessionContract, {sessionId}),
    ).rejects.toMatchObject({code: 'internal'});

    expect(await readSession()).toMatchObject({id: sessionId});
  });

  test('it does not refund a ready session', async () => {
    const {uid, sessionId, readBalance} = await createReadySession();

    await server.callFunction(uid, deleteSessionContract, {sessionId});

    expect(await readBalance()).toBe(26);
  });

  test('a repeated call refunds a rendering session once', async () => {
    const {uid, sessionId, approve, readBalance} =
      await createTestSession(server);
    await approve();

    await server.callFunction(uid, deleteSessionContract, {sessionId});
    await server.callFunction(uid, deleteSessionContract, {sessionId});

    expect(await readBalance()).toBe(30);
  });
});
