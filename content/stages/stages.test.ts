import {expect, test} from 'vitest';

import {EFT_ROUNDS, EFT_STAGES, HYPNOSIS_STAGES, MEDITATION_STAGES} from '.';
import {passageSchema, tappingRoundsSchema} from './passageSchema';

const STAGES = [MEDITATION_STAGES, HYPNOSIS_STAGES, EFT_STAGES].flatMap(
  stages => Object.entries(stages),
);

test.each(STAGES)('%s has at least 8 speakable passages', (_, passages) => {
  expect(passageSchema.array().parse(passages).length).toBeGreaterThanOrEqual(
    8,
  );
});

test('every general tapping round has a phrase for each point', () => {
  expect(tappingRoundsSchema.safeParse(EFT_ROUNDS).error).toBeUndefined();
});

test('every hypnosis introduction warns against driving', () => {
  for (const {lines} of HYPNOSIS_STAGES.introduction) {
    expect(lines.join(' ')).toMatch(/driv/i);
  }
});
