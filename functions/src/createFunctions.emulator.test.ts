import type {AppError} from '@sotto/domain/errors';
import {getAccountDeletionPath, getUserPath} from '@sotto/domain/paths';
import type {CallableContract} from '@sotto/domain/schemas';
import * as logger from 'firebase-functions/logger';
import {describe, expect, test, vi} from 'vitest';

import {seedAccount} from '../../dev/seed/seedAccount';
import {seedSession} from '../../dev/seed/seedSession';
import {createTestServer} from '../../dev/testing/server/createTestServer';
import {
  SESSION_ID,
  VALID_REQUESTS,
} from '../../dev/testing/server/validRequests';
import type {Callable} from './platform/createCallable';
import {getReference} from './platform/documents';

const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];
const PRE_PROFILE_CALLABLES = [
  ...PUBLIC_CALLABLES,
  'deleteAccount',
  'draftAffirmations',
  'screenTexts',
];
/** A receipt's ids are the store's own, and never reach a path. */
const ID_FIELD = /^(?!receipt\.).*(^id|Id|Ids\.\d+)$/;
const PATH_LIKE_TEXTS = ['../../other/state/balance', 'a/b', '..', '__name__'];
const UNUSUAL_TEXT = 'I want ../../a/b ($& [\\ \0 \uD83C';
const MARKER = 'confidential';
const OVERSIZED_TEXT = MARKER.repeat(300_000);

// An earlier test file can have loaded the functions with the real logger.
vi.hoisted(() => vi.resetModules());
vi.mock('firebase-functions/logger');

const server = await createTestServer();
const failingServer = await createTestServer({
  clock: {getNow: () => Promise.reject(new Error(MARKER))},
});
const member = await seedAccount();
const minor = await seedAccount();
await getReference(getUserPath(minor.uid)).update({birthDate: '2999-01-01'});
const deletedAccount = await seedAccount();
await getReference(getAccountDeletionPath(deletedAccount.uid)).set({});

interface Field {
  /** Dot-separated. */
  path: string;
  value: unknown;
  /** Returns a copy of the request in which only this field differs. */
  replaceValue(newValue: unknown): unknown;
}

/** Every field and list item of `parent`, at any depth. */
function listFields(parent: unknown): Field[] {
  if (typeof parent !== 'object' || parent === null) {
    return [];
  }
  return Object.entries(parent).flatMap(([path, value]) => {
    const replaceValue = (newValue: unknown) =>
      Object.assign(structuredClone(parent), {[path]: newValue});
    const descendants = listFields(value).map(field => ({
      path: `${path}.${field.path}`,
      value: field.value,
      replaceValue: (newValue: unknown) =>
        replaceValue(field.replaceValue(newValue)),
    }));
    return [{path, value, replaceValue}, ...descendants];
  });
}

/** Null when the call succeeds. */
function getError(
  uid: string | null,
  contract: CallableContract,
  request: unknown,
): Promise<AppError | null> {
  return server.callFunction(uid, contract, request).then(
    () => null,
    error => error,
  );
}

test('every callable has a row in VALID_REQUESTS', () => {
  const callableNames = Object.entries(server.functions)
    .filter(([, handler]) => (handler as Callable).__endpoint.callableTrigger)
    .map(([name]) => name);

  expect(new Set(VALID_REQUESTS.map(({name}) => name))).toEqual(
    new Set(callableNames),
  );
});

test.each(Object.entries(server.functions))(
  '%s has at least 512 MiB and a limit on its instances',
  (_, handler) => {
    const {availableMemoryMb, maxInstances} = (handler as Callable).__endpoint;

    expect(availableMemoryMb).toBeGreaterThanOrEqual(512);
    expect(maxInstances).toBeGreaterThan(0);
  },
);

describe.each(VALID_REQUESTS)('$name', ({name, contract, request}) => {
  const fields = listFields(request);
  const textFields = fields.filter(({value}) => typeof value === 'string');
  const idFields = fields.filter(({path}) => ID_FIELD.test(path));

  test('the row is well-formed', () => {
    expect(contract.requestSchema.safeParse(request).error).toBeUndefined();
  });

  if (!PUBLIC_CALLABLES.includes(name)) {
    test.each([
      ['unauthenticated', null],
      ['account-deleted', deletedAccount.uid],
    ])('a caller with no account gets %s', async (code, uid) => {
      expect(await getError(uid, contract, request)).toMatchObject({code});
    });
  }

  if (!PRE_PROFILE_CALLABLES.includes(name)) {
    test('an account with no adult profile is refused', async () => {
      expect(await getError(minor.uid, contract, request)).toMatchObject({
        code: 'profile-required',
      });
    });
  }

  test('text that a failure quotes reaches neither the log nor the response', async () => {
    const writeLog = vi.mocked(logger.write).mockClear();

    const error = await failingServer
      .callFunction(member.uid, contract, request)
      .catch(String);

    expect(writeLog).toHaveBeenCalledOnce();
    expect(JSON.stringify([error, writeLog.mock.calls])).not.toContain(MARKER);
  });

  test('a body or a field of the wrong type is invalid', async () => {
    const bodies = [
      null,
      'text',
      [],
      ...fields.map(field => field.replaceValue([[]])),
    ];

    for (const body of bodies) {
      expect(
        await getError(member.uid, contract, body),
        JSON.stringify(body),
      ).toMatchObject({code: 'invalid-input'});
    }
  });

  test.each(textFields)(
    'an oversized $path is refused without being quoted',
    async field => {
      const body = field.replaceValue(OVERSIZED_TEXT);

      expect(await getError(member.uid, contract, body)).toMatchObject({
        code: expect.stringMatching(/^(invalid-input|recording-too-large)$/),
        message: expect.not.stringContaining(MARKER),
      });
    },
  );

  test.each(fields.filter(({value}) => Array.isArray(value)))(
    '1,000 items in $path are invalid',
    async field => {
      const [item] = field.value as unknown[];
      const body = field.replaceValue(Array(1000).fill(item));

      expect(await getError(member.uid, contract, body)).toMatchObject({
        code: 'invalid-input',
      });
    },
  );

  test.each(idFields)('a path-like $path is invalid', async field => {
    for (const text of PATH_LIKE_TEXTS) {
      expect(
        await getError(member.uid, contract, field.replaceValue(text)),
        text,
      ).toMatchObject({code: 'invalid-input'});
    }
  });

  test.each(
    textFields.filter(
      field =>
        contract.requestSchema.safeParse(field.replaceValue(UNUSUAL_TEXT))
          .success,
    ),
  )(
    'a path, pattern characters and half an emoji in $path cause no internal error',
    async field => {
      const {uid} = await seedAccount();
      await seedSession(uid, {id: SESSION_ID});

      const error = await getError(
        uid,
        contract,
        field.replaceValue(UNUSUAL_TEXT),
      );

      expect(error?.code).not.toBe('internal');
    },
  );
});
