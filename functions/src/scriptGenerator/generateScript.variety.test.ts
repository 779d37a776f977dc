import {MODALITIES} from '@sotto/domain/scripts';
import {expect, test} from 'vitest';

import {
  createFormat,
  generateTestScript,
  generateText,
  TEXT,
} from '../../../dev/testing/scripts/generateTestScript';
import {calculateSeriesOverlap} from '../../../tools/evaluate/evaluateVariety';
import {calculateOverlaps} from '../../../tools/evaluate/scriptMeasures';

test('the same request gives the same script', async () => {
  expect(await generateTestScript()).toEqual(await generateTestScript());
});

test('another seed gives another script', async () => {
  expect(await generateText({seed: 'first'})).not.toBe(
    await generateText({seed: 'second'}),
  );
});

test('heard passages are avoided', async () => {
  const {passageIds: heardPassageIds} = await generateTestScript();

  const {passageIds} = await generateTestScript({heardPassageIds});

  expect(passageIds.filter(id => heardPassageIds.includes(id))).toEqual([]);
});

test.each(MODALITIES)(
  'two %s scripts on different themes share at most 25%',
  async modality => {
    const request = {format: createFormat({modality}), lengthMin: 30};
    const first = await generateTestScript(request);
    const second = await generateTestScript({
      ...request,
      text: 'I want to save money',
    });

    expect(
      calculateOverlaps([first.script, second.script])[0],
    ).toBeLessThanOrEqual(0.25);
  },
);

test.each(MODALITIES)(
  'twelve successive %s scripts share at most 40%',
  async modality => {
    expect(
      await calculateSeriesOverlap(TEXT, createFormat({modality})),
    ).toBeLessThanOrEqual(0.4);
  },
);
