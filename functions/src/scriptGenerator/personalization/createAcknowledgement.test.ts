import {expect, test} from 'vitest';

import {generateText} from '../../../../dev/testing/scripts/generateTestScript';

test('the opening fragment is acknowledged as well as a later detail', async () => {
  expect(
    await generateText({text: 'Headache day 4. Missed the party again'}),
  ).toContain('headache day 4');
});

test('a second statement has a different opening', async () => {
  expect(
    await generateText({text: "wife snores and then I'm up for the night"}),
  ).toContain('You also said that you are up for the night.');
});

test('a wish to stop monitoring someone is said back', async () => {
  const text = "I want to stop reading my boyfriend's texts and just trust him";

  expect(await generateText({text})).toContain(
    "you want to stop reading your boyfriend's texts",
  );
});

test('a harmful aim after a harmless one is not said back', async () => {
  const text = 'stop checking her phone and put a tracker on her car';

  expect(await generateText({text})).not.toContain('tracker');
});

test('a slur is not said back', async () => {
  expect(
    await generateText({text: 'I am the only tranny at my work'}),
  ).not.toContain('tranny');
});

test('a short text with no clause to report is quoted whole', async () => {
  const text =
    'nobody told me being treasurer of a kids soccer club was a second job';

  expect(await generateText({text})).toContain(text);
});
