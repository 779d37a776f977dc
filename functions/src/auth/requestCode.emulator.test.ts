import {randomUUID} from 'node:crypto';

import {requestCodeContract} from '@sotto/domain/auth';
import {MINUTE_MS} from '@sotto/domain/time';
import {beforeEach, expect, test} from 'vitest';

import {
  createTestServer,
  type TestServer,
} from '../../../dev/testing/server/createTestServer';
import {findDocumentsContaining} from '../../../dev/testing/server/findDocumentsContaining';
import {seedCallLog} from '../../../dev/testing/server/seedCallLog';
import {createKeyedHash} from './signInCodes';

let server: TestServer;
let email: string;

beforeEach(async () => {
  server = await createTestServer();
  email = `${randomUUID()}@sotto.example`;
});

function requestCode(address = email, ipAddress = '192.0.2.1') {
  return server.callFunction(
    null,
    requestCodeContract,
    {email: address},
    ipAddress,
  );
}

test('the mail has the code in its subject', async () => {
  await requestCode();

  expect(server.sentMails[0].subject).toMatch(/^\d{6} is your Sotto code$/);
});

test('the address is trimmed and lower-cased', async () => {
  await requestCode(` ${email.toUpperCase()} `);

  expect(server.sentMails[0].to).toBe(email);
});

test('the database holds neither the code, the address nor the IP address', async () => {
  await requestCode();

  const code = server.sentMails[0].subject.slice(0, 6);
  expect(await findDocumentsContaining(`"${code}"`)).toEqual([]);
  expect(await findDocumentsContaining(email)).toEqual([]);
  expect(await findDocumentsContaining('192.0.2.1')).toEqual([]);
});

test.each([
  'ada',
  'ada@sotto.example, bob@sotto.example',
  'ada@sotto.example\r\nBcc: bob@sotto.example',
])('the address %j is refused', async address => {
  await expect(requestCode(address)).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('a second request within 30 seconds is refused', async () => {
  await requestCode();

  await expect(requestCode()).rejects.toMatchObject({code: 'rate-limited'});
});

test('a sixth request within an hour is refused until the hour has passed', async () => {
  for (let index = 0; index < 5; index++) {
    await server.advanceClock(MINUTE_MS);
    await requestCode();
  }

  const error = await requestCode().catch(refusal => refusal);

  expect(error.details.retryAfterSec).toBeGreaterThan(50 * 60);
});

test('one IP address gets 120 requests an hour', async () => {
  const hash = createKeyedHash(
    server.services.secrets,
    'ipAddress',
    '192.0.2.2',
  );
  await seedCallLog(`rateLimits/${hash}`, 119);
  await requestCode(`other.${email}`, '192.0.2.2');

  await expect(requestCode(email, '192.0.2.2')).rejects.toMatchObject({
    code: 'rate-limited',
  });
  await expect(requestCode(email, '192.0.2.3')).resolves.toEqual({});
});

test('a failure of the mail server is reported as mail-failed', async () => {
  server = await createTestServer({
    mailer: {sendMail: () => Promise.reject(new Error('Connection refused'))},
  });

  await expect(requestCode()).rejects.toMatchObject({code: 'mail-failed'});
});
