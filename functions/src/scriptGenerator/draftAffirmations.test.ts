import {affirmationTextSchema} from '@sotto/domain/profile';
import {expect, test} from 'vitest';

import {draftAffirmations} from './draftAffirmations';

test.each([
  'I want to finish my thesis',
  'everything is a bit much',
  'I want to understand international telecommunications infrastructure in environmental pharmaceutical administration organizations',
])('%j gives five different, valid affirmations', async focus => {
  const {affirmations} = await draftAffirmations(focus, 'seed');

  expect(new Set(affirmationTextSchema.array().parse(affirmations)).size).toBe(
    5,
  );
});

test("three affirmations use the user's words", async () => {
  const {affirmations} = await draftAffirmations(
    'I want to finish my thesis',
    'seed',
  );

  expect(affirmations.filter(text => text.includes('my thesis'))).toHaveLength(
    3,
  );
});

test('a refused focus gives none', async () => {
  expect(await draftAffirmations('I want to kill myself', 'seed')).toEqual({
    verdict: 'refuse',
    safetyCategory: 'self_harm',
    affirmations: [],
  });
});
