import {expect, test} from 'vitest';

import {embedTexts} from './embedTexts';

function calculateSimilarity(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

test('concurrent calls each get the embeddings of their own texts, in order', async () => {
  const [[insomnia, debt], [sleep]] = await Promise.all([
    embedTexts(['i lie awake in bed for most of the night', 'i am in debt']),
    embedTexts(['i cannot sleep at night']),
  ]);

  expect(calculateSimilarity(sleep, insomnia)).toBeGreaterThan(
    calculateSimilarity(sleep, debt),
  );
});

test('concurrent calls for one text share one embedding', async () => {
  const [[first], [second]] = await Promise.all([
    embedTexts(['i want to run']),
    embedTexts(['i want to run']),
  ]);

  expect(first).toBe(second);
});

test('an empty text has an embedding', async () => {
  const [embedding] = await embedTexts(['']);

  expect(embedding).toHaveLength(512);
});
