import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {getAccountDeletionPath} from '@sotto/domain/paths';
import {getSessionPath} from '@sotto/domain/sessions';
import express, {type RequestHandler} from 'express';
import {afterAll, expect, test} from 'vitest';

import {LOOPBACK_HOST} from '../../../dev/environment';
import {seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {getReference} from '../platform/documents';

const server = await createTestServer();
const httpServer = express()
  .use(server.functions.downloadAudio as RequestHandler)
  .listen(0, LOOPBACK_HOST);
await once(httpServer, 'listening');
afterAll(() => httpServer.close());

const owner = await seedAccount();
const otherUser = await seedAccount();
const filePath = await server.services.fileStore.saveFile(
  getSessionPath(owner.uid, 'session'),
  Buffer.from('audio'),
);

/** The Auth emulator's ID tokens are unsigned. */
function createIdToken(uid: string) {
  const projectId = process.env.GCLOUD_PROJECT;
  const header = {alg: 'none', typ: 'JWT'};
  const claims = {
    sub: uid,
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
  };
  const encodePart = (part: object) =>
    Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart(header)}.${encodePart(claims)}.`;
}

function downloadAudio(idToken: string, path: string) {
  const {port} = httpServer.address() as AddressInfo;
  return fetch(
    `http://${LOOPBACK_HOST}:${port}/?${new URLSearchParams({path})}`,
    {
      headers: {authorization: `Bearer ${idToken}`},
    },
  );
}

test('the owner gets the bytes', async () => {
  const response = await downloadAudio(createIdToken(owner.uid), filePath);

  expect(await response.text()).toBe('audio');
});

test.each(['', 'not-a-token'])('the token %j is refused', async idToken => {
  expect((await downloadAudio(idToken, filePath)).status).toBe(401);
});

test('another account is refused', async () => {
  const response = await downloadAudio(createIdToken(otherUser.uid), filePath);

  expect(response.status).toBe(403);
});

test('an account that is being deleted is refused', async () => {
  const {uid} = await seedAccount();
  await getReference(getAccountDeletionPath(uid)).set({});

  const response = await downloadAudio(createIdToken(uid), filePath);

  expect(await response.json()).toMatchObject({code: 'account-deleted'});
});

test.each([
  ['leaves its collection', `music/a/../../${filePath}`],
  ['names a document', `users/${otherUser.uid}/private/capsuleKey`],
  ['is oversized', `music/${'a'.repeat(5000)}/files/${'0'.repeat(64)}`],
])('a path that %s is invalid', async (_, path) => {
  const response = await downloadAudio(createIdToken(otherUser.uid), path);

  expect(response.status).toBe(400);
});
