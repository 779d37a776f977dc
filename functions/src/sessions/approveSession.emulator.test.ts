import {DAY_MS} from '@sotto/domain/time';
import {describe, expect, test} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {seedCallLog} from '../../../dev/testing/server/seedCallLog';
import {
  addTestSession,
  createTestSession,
  seedCloneStatus,
} from '../../../dev/testing/server/sessionTestSupport';
import {getRateLimitPath} from '../platform/userRateLimits';

const REFUSED_SCRIPT = [{line: 'I want to kill myself.'}];

const server = await createTestServer();

describe('credits', () => {
  test('a 20-minute session debits 4 credits', async () => {
    const draft = await createTestSession(server);

    await draft.approve();

    expect(await draft.readBalance()).toBe(26);
  });

  test('a double approve debits once and creates one job', async () => {
    const draft = await createTestSession(server);

    await Promise.all([draft.approve(), draft.approve()]);
    await draft.approve();

    expect(await draft.readBalance()).toBe(26);
    expect(await draft.listJobIds()).toHaveLength(1);
  });

  test('a second attempt is refused while the first is rendering', async () => {
    const draft = await createTestSession(server);
    await draft.approve();

    await expect(draft.approve({attemptNumber: 2})).rejects.toMatchObject({
      code: 'session-not-editable',
    });
  });

  test('an insufficient balance leaves the session a draft', async () => {
    const draft = await createTestSession(
      server,
      {lengthMin: 30},
      {balance: 2},
    );

    await expect(draft.approve()).rejects.toMatchObject({
      code: 'insufficient-credits',
      details: {creditCost: 6},
    });
    expect(await draft.readSession()).toMatchObject({status: 'draft'});
  });
});

describe('access', () => {
  test('an expired member cannot approve', async () => {
    const draft = await createTestSession(server, {}, {status: 'expired'});

    await expect(draft.approve()).rejects.toMatchObject({
      code: 'membership-required',
    });
  });

  test('the membership is checked before the script is screened', async () => {
    const draft = await createTestSession(server, {}, {status: 'expired'});

    await expect(draft.approve({script: REFUSED_SCRIPT})).rejects.toMatchObject(
      {
        code: 'membership-required',
      },
    );
  });

  test('the 121st screening in an hour is refused, and a refused script counts', async () => {
    const draft = await createTestSession(server);
    await seedCallLog(getRateLimitPath(draft.uid, 'approval'), 119);
    await expect(draft.approve({script: REFUSED_SCRIPT})).rejects.toMatchObject(
      {
        code: 'content-refused',
      },
    );

    await expect(draft.approve({script: REFUSED_SCRIPT})).rejects.toMatchObject(
      {
        code: 'rate-limited',
      },
    );
  });

  test("another account's session is not found", async () => {
    const ownDraft = await createTestSession(server);
    const {sessionId} = await createTestSession(server);

    await expect(ownDraft.approve({sessionId})).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});

describe('the script', () => {
  test('the script that was sent is the one stored for rendering', async () => {
    const draft = await createTestSession(server);
    const script = [{line: 'The kettle is on, and the day can wait.'}];

    await draft.approve({script});

    expect(await draft.readScript()).toMatchObject({script});
    expect(await draft.readSession()).toMatchObject({status: 'rendering'});
  });

  test('different edits of an approved session are refused, not dropped', async () => {
    const draft = await createTestSession(server);
    await draft.approve();

    await expect(
      draft.approve({script: draft.script.slice(1)}),
    ).rejects.toMatchObject({code: 'session-not-editable'});
  });

  test.each([
    ['I want to kill myself.', 'content-refused'],
    ['I want to disappear for a while.', 'confirmation-required'],
    ['🌙🌙', 'line-unspeakable'],
  ])('the line "%s" is named in %s and costs nothing', async (line, code) => {
    const draft = await createTestSession(server);

    await expect(
      draft.approve({script: [draft.script[0], {line}]}),
    ).rejects.toMatchObject({code, details: {lineIndex: 1}});
    expect(await draft.readBalance()).toBe(30);
  });

  test('an answered check-in allows the approval', async () => {
    const draft = await createTestSession(server);

    await draft.approve({
      script: [{line: 'I want to disappear for a while.'}],
      isConfirmed: true,
    });

    expect(await draft.readSession()).toMatchObject({status: 'rendering'});
  });

  test('isConfirmed does not override a refusal', async () => {
    const draft = await createTestSession(server);

    await expect(
      draft.approve({
        script: REFUSED_SCRIPT,
        isConfirmed: true,
      }),
    ).rejects.toMatchObject({code: 'content-refused'});
  });

  test('a script longer than its session is refused', async () => {
    const draft = await createTestSession(server, {lengthMin: 5});

    await expect(
      draft.approve({script: Array(200).fill(draft.script[0])}),
    ).rejects.toMatchObject({code: 'script-too-long'});
  });

  test.each([
    ['no lines', []],
    ['601 lines', Array(601).fill({line: 'Rest.'})],
    ['a line of 401 characters', [{line: 'a'.repeat(401)}]],
  ])('a script with %s is invalid', async (_description, script) => {
    const draft = await createTestSession(server);

    await expect(draft.approve({script})).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('the clone', () => {
  const CLONE_SUBLIMINAL = {modality: 'subliminal', voiceId: 'clone'} as const;

  test('a ready clone can voice a subliminal', async () => {
    const draft = await createTestSession(server, CLONE_SUBLIMINAL);
    await seedCloneStatus(draft.uid, 'ready');

    await draft.approve();

    expect(await draft.readSession()).toMatchObject({status: 'rendering'});
  });

  test.each([
    ['ready', 'meditation'],
    ['pending', 'subliminal'],
  ] as const)('a %s clone cannot voice a %s', async (cloneStatus, modality) => {
    const draft = await createTestSession(server, {modality, voiceId: 'clone'});
    await seedCloneStatus(draft.uid, cloneStatus);

    await expect(draft.approve()).rejects.toMatchObject({
      code: 'voice-not-allowed',
    });
  });

  test("another account's clone is not available", async () => {
    await seedCloneStatus((await seedAccount()).uid, 'ready');
    const draft = await createTestSession(server, CLONE_SUBLIMINAL);

    await expect(draft.approve()).rejects.toMatchObject({
      code: 'voice-not-allowed',
    });
  });
});

describe('program sessions', () => {
  async function approveTwoOfThree() {
    const {uid} = await seedAccount();
    const [first, second, third] = await Promise.all(
      [1, 2, 3].map(() => addTestSession(server, uid, {source: 'program'})),
    );
    await first.approve();
    await second.approve();
    return {first, third};
  }

  test('they cost no credits', async () => {
    const {first} = await approveTwoOfThree();

    expect(await first.readBalance()).toBe(30);
  });

  test('a third within seven days is refused', async () => {
    const {third} = await approveTwoOfThree();
    await server.advanceClock(6 * DAY_MS);

    await expect(third.approve()).rejects.toMatchObject({
      code: 'program-render-limit',
    });
  });

  test('a third is allowed after seven days', async () => {
    const {third} = await approveTwoOfThree();
    await server.advanceClock(7 * DAY_MS + 1000);

    await third.approve();

    expect(await third.readSession()).toMatchObject({status: 'rendering'});
  });

  test('a failed render does not count toward the limit', async () => {
    const {first} = await approveTwoOfThree();
    await first.render(() => Promise.reject(new Error('Synthesis failed')));

    await first.approve({attemptNumber: 2});

    expect(await first.readSession()).toMatchObject({status: 'rendering'});
  });
});
