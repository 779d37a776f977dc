import {
  MAX_AFFIRMATION_COUNT,
  STARTER_AFFIRMATION_COUNTS,
} from '@sotto/domain/account';
import {expect, test} from 'vitest';

import {
  createRulesEnvironment,
  isAllowed,
  seedDocuments,
} from '../../../dev/testing/rules/createRulesEnvironment';
import {AFFIRMATION, PROFILE} from '../../../dev/testing/rules/validDocuments';

const {min, max} = STARTER_AFFIRMATION_COUNTS;

const {owner} = await createRulesEnvironment();

function createBatch(affirmationCount: number) {
  const batch = owner.batch();
  for (let order = 0; order < affirmationCount; order++) {
    batch.set(owner.doc(`users/owner/affirmations/starter-${order}`), {
      ...AFFIRMATION,
      order,
    });
  }
  return batch;
}

test.each([
  [0, false],
  [min - 1, false],
  [min, true],
  [max, true],
  [max + 1, false],
])(
  'a new profile with %i starter affirmations is allowed: %s',
  async (affirmationCount, expected) => {
    const batch = createBatch(affirmationCount).set(
      owner.doc('users/owner'),
      PROFILE,
    );

    expect(await isAllowed(batch.commit())).toBe(expected);
  },
);

test('a new profile with an affirmation under another id is refused', async () => {
  const batch = createBatch(max)
    .set(owner.doc('users/owner/affirmations/extra'), AFFIRMATION)
    .set(owner.doc('users/owner'), PROFILE);

  expect(await isAllowed(batch.commit())).toBe(false);
});

test('affirmations without a profile are refused', async () => {
  expect(await isAllowed(createBatch(min).commit())).toBe(false);
});

test("reordering a list beyond its limit stays within the rules' limit on document reads", async () => {
  await seedDocuments({'users/owner': PROFILE});

  expect(
    await isAllowed(createBatch(MAX_AFFIRMATION_COUNT + 10).commit()),
  ).toBe(true);
});
