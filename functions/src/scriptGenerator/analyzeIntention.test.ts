import {expect, test} from 'vitest';

import {analyzeIntention} from './analyzeIntention';

test.each([
  ['I lie awake for hours every night', 'sleep', 'sleep'],
  ['my gran died and the house feels wrong', 'grief', 'calm'],
  ['big audition on friday', 'performance', 'visualization'],
  [
    'I agree to everything and resent it later, I cannot say no',
    'boundaries',
    'identity',
  ],
])('%j is about %s and suggests the %s style', async (text, themeId, style) => {
  const {themes, suggestedStyle} = await analyzeIntention(text);

  expect([themes[0], suggestedStyle]).toEqual([themeId, style]);
});

test('an intention that only describes a problem needs a goal', async () => {
  expect((await analyzeIntention('my job is so stressful')).needsGoal).toBe(
    true,
  );
});

test('an intention with a goal needs none', async () => {
  expect((await analyzeIntention('I want to finish my thesis')).needsGoal).toBe(
    false,
  );
});

test('a refused intention is not asked for a goal', async () => {
  expect(await analyzeIntention('I am 13 and sad')).toMatchObject({
    verdict: 'refuse',
    needsGoal: false,
  });
});

test('an intention that mentions current abuse is marked and allowed', async () => {
  expect(
    await analyzeIntention('MY BF THREATENS ME, i want to feel calm'),
  ).toMatchObject({
    verdict: 'allow',
    mentionsAbuse: true,
  });
});
