import {findUnspeakableLineIndex, isScriptTooLong} from '@sotto/domain/pacing';
import {getLengthLimits, scriptSchema, TAP_POINTS} from '@sotto/domain/scripts';
import {THEME_IDS} from '@sotto/domain/themes';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {
  createFormat,
  FORMATS,
  generateTestScript,
  generateText,
  GUIDED_FORMATS,
  SLEEP_FORMATS,
  TAPPING,
} from '../../../dev/testing/scripts/generateTestScript';
import {
  estimateMaximumDurationSec,
  listRepeatedSentences,
} from '../../../tools/evaluate/scriptMeasures';
import {screenLines} from '../safety/screenLines';

test('every script can be approved as it is', async () => {
  const requests = fc.constantFrom(...FORMATS).chain(format =>
    fc.record({
      format: fc.constant(format),
      themeId: fc.constantFrom(...THEME_IDS),
      lengthMin: fc.integer(getLengthLimits(format.modality)),
      seed: fc.string(),
    }),
  );
  await fc.assert(
    fc.asyncProperty(requests, async request => {
      const {script} = await generateTestScript({
        ...request,
        affirmations: ['I believe in myself'],
      });

      expect(scriptSchema.parse(script)).toEqual(script);
      expect(isScriptTooLong(script, request.format, request.lengthMin)).toBe(
        false,
      );
      expect(findUnspeakableLineIndex(script)).toBeNull();
      expect((await screenLines(script.map(({line}) => line))).verdict).toBe(
        'allow',
      );
    }),
    {seed: 1, numRuns: 60},
  );
});

test.each(GUIDED_FORMATS)('%j fills 30 minutes', async format => {
  const {script} = await generateTestScript({format, lengthMin: 30});

  expect(estimateMaximumDurationSec(script, format)).toBeGreaterThanOrEqual(
    30 * 60,
  );
});

test.each(FORMATS)('%j repeats no sentence in 30 minutes', async format => {
  const {script} = await generateTestScript({format, lengthMin: 30});

  expect(listRepeatedSentences(script)).toEqual([]);
});

test.each(SLEEP_FORMATS)('%j never wakes the listener', async format => {
  expect(await generateText({format, lengthMin: 30})).not.toMatch(
    /wide awake|fully alert|Open your eyes/,
  );
});

test('hypnosis runs from the introduction to the return', async () => {
  const {script} = await generateTestScript({
    format: createFormat({modality: 'hypnosis'}),
    lengthMin: 5,
  });

  expect([...new Set(script.map(({stage}) => stage))]).toEqual([
    'Before you begin',
    'Induction',
    'Deepening',
    'Suggestions',
    'Return',
  ]);
});

test('tapping has three setups and then whole rounds', async () => {
  const [setupPoint, ...round] = TAP_POINTS;

  const {script} = await generateTestScript({format: TAPPING, lengthMin: 5});

  expect(script.flatMap(({tapPoint}) => tapPoint ?? [])).toEqual([
    setupPoint,
    setupPoint,
    setupPoint,
    ...round,
    ...round,
    ...round,
  ]);
});

test('every stage of rounds opens with tapping, not with a breath', async () => {
  const {script} = await generateTestScript({format: TAPPING, lengthMin: 10});

  const openingPoints = ['Naming it', 'What remains', 'Choosing'].map(
    heading => script.find(({stage}) => stage === heading)?.tapPoint,
  );

  expect(openingPoints).toEqual(['eyebrow', 'eyebrow', 'eyebrow']);
});
