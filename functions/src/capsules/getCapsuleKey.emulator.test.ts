import {getPrivatePath} from '@sotto/domain/paths';
import {expect, test} from 'vitest';

import {getReference} from '../platform/documents';
import {getCapsuleKey} from './getCapsuleKey';

const OLD_MASTER_KEY = {id: 'old', key: Buffer.alloc(32, 1)};
const NEW_MASTER_KEY = {id: 'new', key: Buffer.alloc(32, 2)};

function getKeyReference(uid: string) {
  return getReference(getPrivatePath(uid, 'capsuleKey'));
}

test('concurrent first calls get one key', async () => {
  const [firstKey, secondKey] = await Promise.all([
    getCapsuleKey('concurrent', [OLD_MASTER_KEY]),
    getCapsuleKey('concurrent', [OLD_MASTER_KEY]),
  ]);

  expect(secondKey).toEqual(firstKey);
});

test('each account has its own key', async () => {
  expect(await getCapsuleKey('first', [OLD_MASTER_KEY])).not.toEqual(
    await getCapsuleKey('second', [OLD_MASTER_KEY]),
  );
});

test('the key is stored wrapped by the first master key', async () => {
  const key = await getCapsuleKey('stored', [NEW_MASTER_KEY, OLD_MASTER_KEY]);

  const snapshot = await getKeyReference('stored').get();

  expect(snapshot.data()).toMatchObject({formatVersion: 1, masterKeyId: 'new'});
  expect(snapshot.get('ciphertext').includes(key.encryptionKey)).toBe(false);
});

test('the key survives a master key rotation', async () => {
  const key = await getCapsuleKey('rotated', [OLD_MASTER_KEY]);

  expect(
    await getCapsuleKey('rotated', [NEW_MASTER_KEY, OLD_MASTER_KEY]),
  ).toEqual(key);
});

test.each([
  ['missing', NEW_MASTER_KEY],
  ['incorrect', {...NEW_MASTER_KEY, id: 'old'}],
])(
  'a master key that is %s fails and leaves the key unchanged',
  async (uid, masterKey) => {
    const key = await getCapsuleKey(uid, [OLD_MASTER_KEY]);

    await expect(getCapsuleKey(uid, [masterKey])).rejects.toMatchObject({
      code: 'capsule-key-unavailable',
    });

    expect(await getCapsuleKey(uid, [OLD_MASTER_KEY])).toEqual(key);
  },
);

test('a wrapped key copied to another account does not unwrap', async () => {
  await getCapsuleKey('source', [OLD_MASTER_KEY]);
  const snapshot = await getKeyReference('source').get();
  await getKeyReference('target').set({...snapshot.data()});

  await expect(getCapsuleKey('target', [OLD_MASTER_KEY])).rejects.toMatchObject(
    {code: 'capsule-key-unavailable'},
  );
});
