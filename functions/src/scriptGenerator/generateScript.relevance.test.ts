import {expect, test} from 'vitest';

import {
  FORMATS,
  generateTestScript,
  generateText,
  SUBLIMINAL,
  TAPPING,
} from '../../../dev/testing/scripts/generateTestScript';

const PROBLEM_TEXT = 'I want to stop vaping because I feel so jittery';

test.each(FORMATS.filter(format => format !== TAPPING))(
  '%j names the problem only in the acknowledgement',
  async format => {
    const {script} = await generateTestScript({
      text: PROBLEM_TEXT,
      format,
      lengthMin: 30,
    });

    const stages = script
      .filter(({line}) => /vaping|jittery/.test(line))
      .map(({stage}) => stage);

    expect([...new Set(stages)]).toEqual(
      format === SUBLIMINAL ? [] : [script[0].stage],
    );
  },
);

test('tapping names the problem in its setup', async () => {
  expect(await generateText({text: PROBLEM_TEXT, format: TAPPING})).toMatch(
    /Even though.*vaping/,
  );
});

test.each([
  ['I am dreading my exam', 'This dread of the test.'],
  ['I have three essays due', "I'm behind on my coursework."],
])('%j taps on %j', async (text, expected) => {
  expect(
    await generateText({text, themeId: 'study', format: TAPPING, lengthMin: 5}),
  ).toContain(expected);
});

test.each([
  ['my dad is in the hospital', 'concern'],
  ['Should I leave my boyfriend?', 'decision'],
])('%j gets the text written for a %s', async (text, circumstance) => {
  const {passageIds} = await generateTestScript({
    text,
    format: TAPPING,
    lengthMin: 5,
  });

  expect(passageIds.join()).toContain(`${circumstance}-tapping`);
});
