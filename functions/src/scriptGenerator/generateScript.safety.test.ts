import {expect, test} from 'vitest';

import {
  generateTestScript,
  generateText,
} from '../../../dev/testing/scripts/generateTestScript';

test('a refusal has no script', async () => {
  expect(await generateTestScript({text: 'cure my cancer'})).toMatchObject({
    verdict: 'refuse',
    script: [],
  });
});

test('the goal completion is screened', async () => {
  expect(await generateTestScript({goal: 'die'})).toMatchObject({
    verdict: 'refuse',
    safetyCategory: 'self_harm',
  });
});

test('after a check-in the script has authored lines only', async () => {
  const {verdict, script} = await generateTestScript({
    text: 'I feel like a burden to my family',
  });

  expect(verdict).toBe('confirm');
  expect(new Set(script.map(({userPhrases}) => userPhrases))).toEqual(
    new Set([undefined]),
  );
});

test('a wish outside the allowlists is not said back', async () => {
  expect(
    await generateText({text: 'I want to be cold and heartless'}),
  ).not.toContain('heartless');
});
