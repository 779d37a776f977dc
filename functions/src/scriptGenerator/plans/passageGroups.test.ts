import {
  EFT_STAGES,
  HYPNOSIS_STAGES,
  MEDITATION_STAGES,
} from '@sotto/content/stages';
import {createRandom} from '@sotto/domain/random';
import {THEME_IDS} from '@sotto/domain/themes';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {
  drawGroupCode,
  GROUP_COUNT,
  listPreferredPassages,
} from './passageGroups';

test('every common stage has a passage for each group', () => {
  const smallStages = [MEDITATION_STAGES, HYPNOSIS_STAGES, EFT_STAGES]
    .flatMap(stages => Object.entries(stages))
    .filter(([, passages]) => passages.length < GROUP_COUNT);

  expect(smallStages.map(([name]) => name)).toEqual([]);
});

test('two themes prefer the same passages in at most one stage', () => {
  const themePairs = fc.subarray([...THEME_IDS], {minLength: 2, maxLength: 2});
  fc.assert(
    fc.property(themePairs, fc.string(), (themeIds, seed) => {
      const random = createRandom(seed);
      const codes = themeIds.map(themeId => drawGroupCode(themeId, random));

      const sharedStages = Object.values(MEDITATION_STAGES).filter(
        (passages, stageIndex) => {
          const [first, second] = codes.map(code =>
            listPreferredPassages(passages, stageIndex, code),
          );
          return first.some(passage => second.includes(passage));
        },
      );

      expect(sharedStages.length).toBeLessThanOrEqual(1);
    }),
    {seed: 1},
  );
});
