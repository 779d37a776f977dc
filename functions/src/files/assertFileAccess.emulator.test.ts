import {beforeAll, expect, test} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {getReference} from '../platform/documents';
import {assertFileAccess} from './assertFileAccess';

beforeAll(async () => {
  await getReference('libraryItems/published').set({isPublished: true});
  await getReference('libraryItems/future').set({isPublished: false});
});

test('an expired user can read their own session file', async () => {
  const {uid} = await seedAccount({status: 'expired'});

  await expect(
    assertFileAccess(uid, `users/${uid}/sessions/s/files/f`),
  ).resolves.toBeUndefined();
});

test("a member cannot read another user's file", async () => {
  const {uid} = await seedAccount();

  await expect(
    assertFileAccess(uid, 'users/other/sessions/s/files/f'),
  ).rejects.toMatchObject({code: 'permission-denied'});
});

test('a limited user can read a reset file', async () => {
  const {uid} = await seedAccount({status: 'none'});

  await expect(
    assertFileAccess(uid, 'resetClips/r/files/f'),
  ).resolves.toBeUndefined();
});

test.each(['trial', 'active', 'grace'] as const)(
  'status %s can read a library file',
  async status => {
    const {uid} = await seedAccount({status});

    await expect(
      assertFileAccess(uid, 'libraryItems/published/files/f'),
    ).resolves.toBeUndefined();
  },
);

test.each(['none', 'expired'] as const)(
  'status %s cannot read a library file',
  async status => {
    const {uid} = await seedAccount({status});

    await expect(
      assertFileAccess(uid, 'libraryItems/published/files/f'),
    ).rejects.toMatchObject({code: 'membership-required'});
  },
);

test('a member cannot read the file of an unpublished library item', async () => {
  const {uid} = await seedAccount();

  await expect(
    assertFileAccess(uid, 'libraryItems/future/files/f'),
  ).rejects.toMatchObject({code: 'not-found'});
});
