import {randomUUID} from 'node:crypto';

import {requestCodeContract, verifyCodeContract} from '@sotto/domain/auth';
import {MINUTE_MS} from '@sotto/domain/time';
import {getAuth} from 'firebase-admin/auth';
import {beforeEach, expect, test} from 'vitest';

import {
  createTestServer,
  type TestServer,
} from '../../../dev/testing/server/createTestServer';
import {getReference} from '../platform/documents';
import {getSignInCodePath} from './signInCodes';

let server: TestServer;
let email: string;
let mailedCode: string;

beforeEach(async () => {
  server = await createTestServer();
  email = `${randomUUID()}@sotto.example`;
  mailedCode = await requestCode();
});

async function requestCode() {
  await server.callFunction(null, requestCodeContract, {email});
  return server.sentMails[server.sentMails.length - 1].subject.slice(0, 6);
}

function createWrongCode(index = 0) {
  return String((Number(mailedCode) + 1 + index) % 1_000_000).padStart(6, '0');
}

/** Returns the uid in the custom token. */
async function verifyCode(code: string, requestId?: string) {
  const {token} = await server.callFunction(null, verifyCodeContract, {
    email,
    code,
    requestId,
  });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString())
    .uid;
}

function getOutcome(code: string, requestId?: string): Promise<string> {
  return verifyCode(code, requestId).then(
    () => 'accepted',
    error => error.code,
  );
}

test('the first sign-in creates a user with a verified address', async () => {
  const uid = await verifyCode(mailedCode);

  expect(await getAuth().getUser(uid)).toMatchObject({
    email,
    emailVerified: true,
  });
});

test('a user whose address is verified is reused', async () => {
  const {uid} = await getAuth().createUser({email, emailVerified: true});

  expect(await verifyCode(mailedCode)).toBe(uid);
});

test('a user whose address is unverified loses it to a new user', async () => {
  const unverifiedUser = await getAuth().createUser({email});

  const uid = await verifyCode(mailedCode);

  expect(uid).not.toBe(unverifiedUser.uid);
  expect((await getAuth().getUserByEmail(email)).uid).toBe(uid);
});

test('a code pasted with spaces is accepted', async () => {
  expect(
    await getOutcome(` ${mailedCode.slice(0, 3)} ${mailedCode.slice(3)}\n`),
  ).toBe('accepted');
});

test('a wrong code reports the remaining attempts', async () => {
  await expect(verifyCode(createWrongCode())).rejects.toMatchObject({
    code: 'code-incorrect',
    details: {remainingAttemptCount: 4},
  });
});

test.each([
  [4, 'accepted'],
  [5, 'code-attempts-exceeded'],
])(
  'after %i wrong attempts the right code gives %s',
  async (attemptCount, expected) => {
    for (let index = 0; index < attemptCount; index++) {
      await getOutcome(createWrongCode(index));
    }

    expect(await getOutcome(mailedCode)).toBe(expected);
  },
);

test.each([
  [9, 'accepted'],
  [10, 'code-expired'],
])('after %i minutes the code gives %s', async (elapsedMin, expected) => {
  await server.advanceClock(elapsedMin * MINUTE_MS);

  expect(await getOutcome(mailedCode)).toBe(expected);
});

test('a used code is refused', async () => {
  await verifyCode(mailedCode);

  expect(await getOutcome(mailedCode)).toBe('code-expired');
});

test('a repeated call with the same requestId reaches the same user', async () => {
  const uid = await verifyCode(mailedCode, 'request-1');

  expect(await verifyCode(mailedCode, 'request-1')).toBe(uid);
});

test('a new code replaces the earlier one', async () => {
  await server.advanceClock(MINUTE_MS);
  await requestCode();

  expect(await getOutcome(mailedCode)).toBe('code-incorrect');
});

test('of 20 concurrent guesses at most 5 are compared, and each is counted', async () => {
  const outcomes = await Promise.all(
    Array.from({length: 20}, (_, index) => getOutcome(createWrongCode(index))),
  );

  const record = await getReference(
    getSignInCodePath(server.services.secrets, email),
  ).get();
  const answeredCount = outcomes.filter(outcome =>
    outcome.startsWith('code-'),
  ).length;
  expect(outcomes).not.toContain('accepted');
  expect(
    outcomes.filter(outcome => outcome === 'code-incorrect').length,
  ).toBeLessThan(5);
  expect(record.get('remainingAttemptCount')).toBe(
    Math.max(0, 5 - answeredCount),
  );
});

test('of 20 concurrent uses of the right code exactly one is accepted', async () => {
  const outcomes = await Promise.all(
    Array.from({length: 20}, () => getOutcome(mailedCode)),
  );

  expect(outcomes.filter(outcome => outcome === 'accepted')).toHaveLength(1);
});
