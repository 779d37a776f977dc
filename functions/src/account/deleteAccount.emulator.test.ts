import {deleteAccountContract} from '@sotto/domain/account';
import {getAccountDeletionPath} from '@sotto/domain/paths';
import {approveSessionContract, getSessionPath} from '@sotto/domain/sessions';
import {HOUR_MS} from '@sotto/domain/time';
import {getAuth} from 'firebase-admin/auth';
import {expect, test} from 'vitest';

import {SAMPLE_SCRIPTS} from '../../../dev/seed/sampleScripts';
import {seedAccount, seedAuthUser} from '../../../dev/seed/seedAccount';
import {seedSession} from '../../../dev/seed/seedSession';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {findDocumentsContaining} from '../../../dev/testing/server/findDocumentsContaining';
import {seedEveryFeature} from '../../../dev/testing/server/seedEveryFeature';
import {FAKE_RENDER_RESULT} from '../../../dev/testing/server/sessionTestSupport';
import {firestoreFileStore} from '../files/firestoreFileStore';
import {getReference} from '../platform/documents';
import {renderSession} from '../sessions/render/renderSession';
import {eraseAccount} from './eraseAccount';

const server = await createTestServer();

function deleteAccount(uid: string) {
  return server.callFunction(uid, deleteAccountContract, {});
}

async function hasAuthUser(uid: string) {
  return (await getAuth().getUsers([{uid}])).users.length > 0;
}

test('after deletion and the purge, the database holds neither the uid nor the email address', async () => {
  const {uid, email} = await seedEveryFeature(server);
  expect((await findDocumentsContaining(uid)).length).toBeGreaterThan(20);

  await deleteAccount(uid);
  await eraseAccount(uid);
  expect(await findDocumentsContaining(uid)).toEqual([
    getAccountDeletionPath(uid),
  ]);
  await server.advanceClock(2 * HOUR_MS);
  await server.runSchedules();

  expect(await findDocumentsContaining(uid)).toEqual([]);
  expect(await findDocumentsContaining(email)).toEqual([]);
});

test('deletion removes the Auth user, also before there is a profile', async () => {
  const {uid} = await seedAuthUser();

  await deleteAccount(uid);

  expect(await hasAuthUser(uid)).toBe(false);
});

test('deletion leaves other accounts unchanged', async () => {
  const [account, otherAccount] = await Promise.all([
    seedAccount(),
    seedAccount(),
  ]);
  const expectedPaths = await findDocumentsContaining(otherAccount.uid);

  await deleteAccount(account.uid);

  expect(await findDocumentsContaining(otherAccount.uid)).toEqual(
    expectedPaths,
  );
});

test('the uid is refused for as long as its ID token is valid', async () => {
  const {uid} = await seedAccount();
  await deleteAccount(uid);

  await server.advanceClock(HOUR_MS);
  await server.runSchedules();

  await expect(deleteAccount(uid)).rejects.toMatchObject({
    code: 'account-deleted',
  });
});

test('the schedule finishes a deletion that stopped after its record was written', async () => {
  const {uid} = await seedAccount();
  await getReference(getAccountDeletionPath(uid)).set({
    requestedAt: new Date(),
  });

  await server.runSchedules();

  expect(await findDocumentsContaining(uid)).toEqual([
    getAccountDeletionPath(uid),
  ]);
  expect(await hasAuthUser(uid)).toBe(false);
});

test('a malformed record blocks no other deletion', async () => {
  const {uid} = await seedAuthUser();
  await getReference(getAccountDeletionPath('0-malformed')).set({});
  await getReference(getAccountDeletionPath(uid)).set({
    requestedAt: new Date(),
  });

  await server.runSchedules();

  expect(await hasAuthUser(uid)).toBe(false);
});

test('the schedule removes a file stored after the deletion', async () => {
  const {uid} = await seedAccount();
  await deleteAccount(uid);
  await firestoreFileStore.saveFile(
    getSessionPath(uid, 'late'),
    Buffer.from('audio'),
  );

  await server.runSchedules();

  expect(await findDocumentsContaining(uid)).toEqual([
    getAccountDeletionPath(uid),
  ]);
});

test('a render in flight during the deletion brings nothing back', async () => {
  const {uid} = await seedAccount();
  const attempt = {sessionId: (await seedSession(uid)).id, attemptNumber: 1};
  await server.callFunction(uid, approveSessionContract, {
    ...attempt,
    script: SAMPLE_SCRIPTS.meditation,
  });
  const renderServer = await createTestServer({
    speechSynthesizer: {
      ...server.services.speechSynthesizer,
      renderScript: async () => FAKE_RENDER_RESULT,
    },
    fileStore: {
      ...firestoreFileStore,
      async saveFile(ownerPath, bytes) {
        await deleteAccount(uid);
        await eraseAccount(uid);
        return firestoreFileStore.saveFile(ownerPath, bytes);
      },
    },
  });

  await renderSession(await renderServer.createContext(), {uid, ...attempt});

  expect(await findDocumentsContaining(uid)).toEqual([
    getAccountDeletionPath(uid),
  ]);
});
