import {getLengthLimits} from '@sotto/domain/scripts';
import {expect, test} from 'vitest';

import {
  FORMATS,
  generateTestScript,
  generateText,
  SUBLIMINAL,
  TEXT,
} from '../../../dev/testing/scripts/generateTestScript';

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
