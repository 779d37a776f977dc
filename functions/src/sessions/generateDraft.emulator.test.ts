import {getUserPath} from '@sotto/domain/paths';
import {
  approveSessionContract,
  deleteSessionContract,
  type draftSettingsSchema,
} from '@sotto/domain/sessions';
import {HOUR_MS} from '@sotto/domain/time';
import {generateScriptContract} from '@sotto/domain/writing';
import {describe, expect, test} from 'vitest';
import type {z} from 'zod';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {seedSession} from '../../../dev/seed/seedSession';
import {countTransactionReads} from '../../../dev/testing/server/countTransactionReads';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {seedCallLog} from '../../../dev/testing/server/seedCallLog';
import {
  createTestSession,
  listDocumentIds,
  readSessionDocuments,
  seedCloneStatus,
} from '../../../dev/testing/server/sessionTestSupport';
import {readBalance} from '../credits/ledger';
import {getRateLimitPath} from '../platform/userRateLimits';
import type {SessionDocuments} from './sessionDocuments';

type Settings = z.input<typeof draftSettingsSchema>;

const SETTINGS: Settings = {
  intention: 'I want to speak up in meetings.',
  format: {modality: 'meditation'},
  lengthMin: 20,
  voiceId: 'wren',
  musicId: null,
};

const server = await createTestServer();

async function generateDraft(
  uid: string,
  overrides: Partial<Settings> = {},
  sessionId = 'draft',
) {
  await server.callFunction(uid, generateScriptContract, {
    kind: 'create',
    sessionId,
    settings: {...SETTINGS, ...overrides},
  });
  return readSessionDocuments(uid, sessionId);
}

async function regenerateDraft(
  uid: string,
  sessionId: string,
  overrides: {generationId?: string; lengthMin?: number} = {},
) {
  await server.callFunction(uid, generateScriptContract, {
    kind: 'regenerate',
    sessionId,
    generationId: 'regenerated',
    ...overrides,
  });
  return readSessionDocuments(uid, sessionId);
}

function joinLines({draftScript}: SessionDocuments) {
  return draftScript.script.map(({line}) => line).join('\n');
}

describe('a new draft', () => {
  test("it is written from the user's words", async () => {
    const {uid} = await seedAccount();

    const draft = await generateDraft(uid);

    expect(joinLines(draft)).toContain('speak up in meetings');
    expect(draft.session.isPersonalized).toBe(true);
  });

  test('it states its cost and spends nothing', async () => {
    const {uid} = await seedAccount();

    const {session} = await generateDraft(uid);

    expect(session).toMatchObject({status: 'draft', creditCost: 4});
    expect(await readBalance(uid)).toBe(30);
  });

  test("it uses the account's focus and affirmations", async () => {
    const {uid} = await seedAccount({
      focus: 'I want to make new friends.',
    });

    const text = joinLines(
      await generateDraft(uid, {format: {modality: 'subliminal'}}),
    );

    expect(text).toContain('make new friends');
    expect(text).toContain('My voice belongs in every room I enter.');
  });

  test('it makes one read in its transaction', async () => {
    const {uid} = await seedAccount();

    const readCount = await countTransactionReads(() =>
      server.callFunction(uid, generateScriptContract, {
        kind: 'create',
        sessionId: 'draft',
        settings: SETTINGS,
      }),
    );

    expect(readCount).toBe(1);
  });

  test('it uses the goal completion', async () => {
    const {uid} = await seedAccount();

    const draft = await generateDraft(uid, {
      intention: 'Work has been a lot lately.',
      goal: 'ask for help',
    });

    expect(joinLines(draft)).toContain('ask for help');
  });

  test('a corrected theme also sets the default style', async () => {
    const {uid} = await seedAccount();

    const {session} = await generateDraft(uid, {themeId: 'sleep'});

    expect(session).toMatchObject({themeId: 'sleep', style: 'sleep'});
  });

  test('passages that the account has heard are avoided', async () => {
    const [listener, newcomer] = [await seedAccount(), await seedAccount()];
    const {session, draftScript} = await generateDraft(
      listener.uid,
      {},
      'heard',
    );
    await server.callFunction(listener.uid, approveSessionContract, {
      sessionId: session.id,
      script: draftScript.script,
      attemptNumber: 1,
    });
    const countRepeatedPassages = async (uid: string) => {
      const {passageIds} = (await generateDraft(uid, {}, 'same-seed'))
        .draftScript;
      return passageIds.filter(id => draftScript.passageIds.includes(id))
        .length;
    };

    expect(await countRepeatedPassages(listener.uid)).toBeLessThan(
      await countRepeatedPassages(newcomer.uid),
    );
  });

  test('a repeated request does not overwrite the session', async () => {
    const {uid} = await seedAccount();
    const existingSession = await seedSession(uid, {status: 'rendering'});

    const {session} = await generateDraft(uid, {}, existingSession.id);

    expect(session).toEqual(existingSession);
  });

  test('a late repeat does not restore a session that was approved and deleted', async () => {
    const {uid, sessionId, approve} = await createTestSession(server);
    await approve();
    await server.callFunction(uid, deleteSessionContract, {sessionId});

    await server.callFunction(uid, generateScriptContract, {
      kind: 'create',
      sessionId,
      settings: SETTINGS,
    });

    expect(await listDocumentIds(getUserPath(uid, 'sessions'))).toEqual([]);
  });

  test('an intention that needs a check-in gives an authored-only script', async () => {
    const {uid} = await seedAccount();

    const {session} = await generateDraft(uid, {
      intention: 'I want to disappear for a while.',
    });

    expect(session.isPersonalized).toBe(false);
  });
});

describe('refusals', () => {
  test('a refused intention stores no session', async () => {
    const {uid} = await seedAccount();

    await expect(
      generateDraft(uid, {intention: 'Cure my cancer without chemo.'}),
    ).rejects.toMatchObject({
      code: 'content-refused',
      details: {safetyCategory: 'medical_claim'},
    });
    expect(await listDocumentIds(getUserPath(uid, 'sessions'))).toEqual([]);
  });

  test.each(['none', 'expired'] as const)(
    'membership status %s cannot generate',
    async status => {
      const {uid} = await seedAccount({status});

      await expect(generateDraft(uid)).rejects.toMatchObject({
        code: 'membership-required',
      });
    },
  );

  test.each<[string, Partial<Settings>]>([
    ['a 9-character intention', {intention: 'Be calmer'}],
    ['a 501-character intention', {intention: 'a'.repeat(501)}],
    ['a 4-minute meditation', {lengthMin: 4}],
    ['a 31-minute meditation', {lengthMin: 31}],
    ['a 9-minute subliminal', {format: {modality: 'subliminal'}, lengthMin: 9}],
    [
      'a 61-minute subliminal',
      {format: {modality: 'subliminal'}, lengthMin: 61},
    ],
  ])('%s is invalid', async (_description, overrides) => {
    const {uid} = await seedAccount();

    await expect(generateDraft(uid, overrides)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  test('a meditation cannot name the clone', async () => {
    const {uid} = await seedAccount();
    await seedCloneStatus(uid, 'ready');

    await expect(generateDraft(uid, {voiceId: 'clone'})).rejects.toMatchObject({
      code: 'voice-not-allowed',
    });
  });

  test('a refused intention counts toward the rate limit', async () => {
    const {uid} = await seedAccount();
    await seedCallLog(getRateLimitPath(uid, 'generation'), 59);
    await expect(
      generateDraft(uid, {intention: 'Cure my cancer without chemo.'}),
    ).rejects.toMatchObject({code: 'content-refused'});

    await expect(generateDraft(uid)).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  test('the 61st call is rate-limited until the hour has passed', async () => {
    const {uid} = await seedAccount();
    await seedCallLog(getRateLimitPath(uid, 'generation'), 59);
    await generateDraft(uid, {}, 'sixtieth');

    await expect(generateDraft(uid)).rejects.toMatchObject({
      code: 'rate-limited',
    });
    await server.advanceClock(HOUR_MS);
    expect((await generateDraft(uid)).session.status).toBe('draft');
  });
});

describe('regenerating', () => {
  test('a new generationId gives a different script', async () => {
    const {uid} = await seedAccount();
    const draft = await generateDraft(uid);

    const regenerated = await regenerateDraft(uid, draft.session.id);

    expect(joinLines(regenerated)).not.toBe(joinLines(draft));
  });

  test('a repeated generationId changes nothing', async () => {
    const {uid} = await seedAccount();
    const {id} = await seedSession(uid);
    const expected = await regenerateDraft(uid, id, {generationId: 'second'});

    expect(await regenerateDraft(uid, id, {generationId: 'second'})).toEqual(
      expected,
    );
  });

  test('a program draft keeps its settings and its cost of 0', async () => {
    const {uid} = await seedAccount();
    const expected = await seedSession(uid, {source: 'program'});

    const {session} = await regenerateDraft(uid, expected.id);

    expect(session).toEqual({
      ...expected,
      creditCost: 0,
      isPersonalized: expect.any(Boolean),
    });
  });

  test('a new length changes the cost', async () => {
    const {uid} = await seedAccount();
    const {id} = await seedSession(uid, {lengthMin: 30});

    const {session} = await regenerateDraft(uid, id, {lengthMin: 10});

    expect(session).toMatchObject({lengthMin: 10, creditCost: 2});
  });

  test.each([
    ['program', 30],
    ['create', 31],
  ] as const)(
    'a draft from %s cannot become %i minutes',
    async (source, lengthMin) => {
      const {uid} = await seedAccount();
      const {id} = await seedSession(uid, {source});

      await expect(regenerateDraft(uid, id, {lengthMin})).rejects.toMatchObject(
        {code: 'invalid-input'},
      );
    },
  );

  test('an approved session cannot be regenerated', async () => {
    const {uid} = await seedAccount();
    const {id} = await seedSession(uid, {status: 'rendering'});

    await expect(regenerateDraft(uid, id)).rejects.toMatchObject({
      code: 'session-not-editable',
    });
  });
});
