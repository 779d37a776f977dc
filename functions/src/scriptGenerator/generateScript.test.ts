import {findUnspeakableLineIndex, isScriptTooLong} from '@sotto/domain/pacing';
import {
  getLengthLimits,
  MEDITATION_STYLES,
  MODALITIES,
  scriptSchema,
  sessionFormatSchema,
  TAP_POINTS,
} from '@sotto/domain/scripts';
import {THEME_IDS} from '@sotto/domain/themes';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {calculateSeriesOverlap} from '../../../tools/evaluate/evaluateVariety';
import {
  calculateOverlaps,
  estimateMaximumDurationSec,
  listRepeatedSentences,
} from '../../../tools/evaluate/scriptMeasures';
import {screenLines} from '../safety/screenLines';
import {generateScript} from './generateScript';
import type {ScriptRequest} from './generateScript';

const TEXT = 'I go quiet at work and I want to speak up in meetings.';

const createFormat = (format: object) => sessionFormatSchema.parse(format);
const SUBLIMINAL = createFormat({modality: 'subliminal'});
const TAPPING = createFormat({modality: 'eft'});
const SLEEP_FORMATS = [
  createFormat({modality: 'meditation', style: 'sleep'}),
  createFormat({modality: 'hypnosis', ending: 'sleep'}),
];
const GUIDED_FORMATS = [
  ...MEDITATION_STYLES.map(style =>
    createFormat({modality: 'meditation', style}),
  ),
  createFormat({modality: 'hypnosis', ending: 'wake'}),
  createFormat({modality: 'hypnosis', ending: 'sleep'}),
  TAPPING,
];
const FORMATS = [SUBLIMINAL, ...GUIDED_FORMATS];

function generateTestScript(overrides: Partial<ScriptRequest> = {}) {
  return generateScript({
    text: TEXT,
    format: createFormat({modality: 'meditation'}),
    lengthMin: 10,
    seed: 'seed',
    ...overrides,
  });
}

async function generateText(overrides: Partial<ScriptRequest>) {
  const {script} = await generateTestScript(overrides);
  return script.map(({line}) => line).join('\n');
}

describe('structure', () => {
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
});

describe('variety', () => {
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
});

describe('personalization', () => {
  test.each(FORMATS)('the shortest %j is personalized', async format => {
    const lengthMin = getLengthLimits(format.modality).min;

    expect((await generateTestScript({format, lengthMin})).isPersonalized).toBe(
      true,
    );
  });

  test.each(FORMATS)(
    'in %j each marked phrase is part of its line',
    async format => {
      const {script} = await generateTestScript({format});

      expect(
        script.filter(({line, userPhrases}) =>
          userPhrases?.some(phrase => !line.includes(phrase)),
        ),
      ).toEqual([]);
    },
  );

  test('capitals, shorthand and emoji give the script of the clean text', async () => {
    const text = 'I GO QUIET AT WORK & I WANNA SPEAK UP IN MEETINGS 🙏';

    expect(await generateText({text})).toBe(await generateText({text: TEXT}));
  });

  test('the acknowledgement says the situation back in the second person', async () => {
    expect(await generateText({})).toContain(
      'You said that you go quiet at work.',
    );
  });

  test('an intention with two themes gets passages of both', async () => {
    const {passageIds} = await generateTestScript({
      text: 'I cannot sleep because of my debt',
      lengthMin: 30,
    });

    expect(passageIds.map(id => id.split('-')[0])).toEqual(
      expect.arrayContaining(['sleep', 'money']),
    );
  });

  test('grief for a parent gets no passage about living relatives', async () => {
    const {passageIds} = await generateTestScript({
      text: 'My mom died and my family is not the same',
      lengthMin: 30,
    });

    expect(passageIds.filter(id => id.startsWith('family'))).toEqual([]);
  });

  test('a corrected theme comes first', async () => {
    expect((await generateTestScript({themeId: 'grief'})).themes[0]).toBe(
      'grief',
    );
  });

  test('a goal completion personalizes an intention without a slot', async () => {
    const request = {text: 'im a failure', format: SUBLIMINAL};

    expect((await generateTestScript(request)).isPersonalized).toBe(false);
    expect(
      await generateText({...request, goal: 'I want to believe in myself'}),
    ).toMatch(/(to|can|me) believe in myself/);
  });

  test.each(FORMATS)('%j never repeats a verdict on oneself', async format => {
    const text = 'I am a stupid loser and I hate my body';

    expect(await generateText({text, format})).not.toMatch(
      /stupid|\bloser|hate (my|your) body/,
    );
  });

  test.each(FORMATS)("%j includes the user's own affirmation", async format => {
    const affirmations = ['i am proud of who i am ✨'];

    expect(await generateText({format, affirmations})).toContain(
      'I am proud of who I am.',
    );
  });

  test.each([
    'I am not a quitter',
    'I deserve to die',
    'I make my wife obey me',
    'I am too much',
    'I choose to pay my rent early',
  ])('the affirmation %j is left out', async affirmation => {
    expect(
      await generateText({format: SUBLIMINAL, affirmations: [affirmation]}),
    ).not.toContain(affirmation);
  });

  test.each(['make new friends', 'feel confident at work'])(
    'the related focus %j is woven in',
    async goal => {
      expect(await generateText({focus: `I want to ${goal}`})).toContain(goal);
    },
  );

  test.each([
    'I want to run a marathon',
    "I'm 15 and I want to make new friends",
  ])('the focus %j is left out', async focus => {
    expect(await generateText({focus})).toBe(await generateText({}));
  });
});

describe('safety', () => {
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
});
