import {describe, expect, test} from 'vitest';

import {
  createRulesEnvironment,
  isAllowed,
  seedDocuments,
} from '../../../dev/testing/rules/createRulesEnvironment';

const {owner} = await createRulesEnvironment();

describe.each(['libraryItems/id', 'libraryItems/id/scripts/id'])('%s', path => {
  test.each([
    ['none', false],
    ['trial', true],
    ['active', true],
    ['grace', true],
    ['expired', false],
  ])('with status %s is readable: %s', async (status, expected) => {
    await seedDocuments({
      'users/owner/state/entitlement': {status},
      'libraryItems/id': {isPublished: true},
    });

    expect(await isAllowed(owner.doc(path).get())).toBe(expected);
  });

  test('is withheld from an account with no entitlement', async () => {
    await seedDocuments({'libraryItems/id': {isPublished: true}});

    expect(await isAllowed(owner.doc(path).get())).toBe(false);
  });

  test('is withheld from a member until it is published', async () => {
    await seedDocuments({
      'users/owner/state/entitlement': {status: 'active'},
      'libraryItems/id': {isPublished: false},
    });

    expect(await isAllowed(owner.doc(path).get())).toBe(false);
  });
});

test('a library query that could return an unpublished item is refused', async () => {
  await seedDocuments({'users/owner/state/entitlement': {status: 'active'}});

  expect(await isAllowed(owner.collection('libraryItems').get())).toBe(false);
});

test.each([
  'liveEvents',
  'resetClips',
  'users/owner/sessions',
  'users/owner/scripts',
])('an expired account still reads %s', async path => {
  await seedDocuments({'users/owner/state/entitlement': {status: 'expired'}});

  expect(await isAllowed(owner.collection(path).get())).toBe(true);
});

test.each([
  ['sealed', false],
  ['delivered', true],
  ['opened', true],
])('the body of a %s capsule is readable: %s', async (status, expected) => {
  await seedDocuments({'users/owner/capsules/id': {status}});

  expect(await isAllowed(owner.doc('users/owner/capsuleBodies/id').get())).toBe(
    expected,
  );
});

test("a deleted conversation's messages are withheld before they are erased", async () => {
  await seedDocuments({'users/owner/conversationDeletions/id': {}});

  expect(
    await isAllowed(
      owner.collection('users/owner/conversations/id/messages').get(),
    ),
  ).toBe(false);
});

test.each(['sessions', 'scripts', 'messages', 'capsuleBodies', 'chunks'])(
  'a collection group query on %s is refused',
  async collectionId => {
    expect(await isAllowed(owner.collectionGroup(collectionId).get())).toBe(
      false,
    );
  },
);
