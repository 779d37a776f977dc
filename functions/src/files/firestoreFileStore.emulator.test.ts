import {createHash, randomBytes} from 'node:crypto';

import {getFileHash} from '@sotto/domain/paths';
import {expect, test} from 'vitest';

import {getReference} from '../platform/documents';
import {firestoreFileStore as fileStore} from './firestoreFileStore';

test('a file of more than ten chunks is read back unchanged', async () => {
  const bytes = randomBytes(6_000_000);

  const filePath = await fileStore.saveFile('music/large', bytes);

  expect((await fileStore.readFile(filePath))?.equals(bytes)).toBe(true);
});

test('the path ends in the SHA-256 of the bytes', async () => {
  const bytes = Buffer.from('audio');

  const filePath = await fileStore.saveFile('music/small', bytes);

  expect(getFileHash(filePath)).toBe(
    createHash('sha256').update(bytes).digest('hex'),
  );
});

test('chunks without metadata read as a missing file', async () => {
  const filePath = await fileStore.saveFile(
    'music/partial',
    Buffer.from('audio'),
  );

  await getReference(filePath).delete();

  expect(await fileStore.readFile(filePath)).toBeNull();
});

test('a partly deleted file reads as a missing file', async () => {
  const filePath = await fileStore.saveFile(
    'music/truncated',
    randomBytes(600_000),
  );
  await getReference(`${filePath}/chunks/1`).delete();

  expect(await fileStore.readFile(filePath)).toBeNull();
});

test('deleteFiles removes the chunks', async () => {
  const filePath = await fileStore.saveFile(
    'music/deleted',
    Buffer.from('audio'),
  );

  await fileStore.deleteFiles('music/deleted');

  expect((await getReference(filePath).collection('chunks').get()).size).toBe(
    0,
  );
});
