import {expect, test} from 'vitest';

import {markSentenceEnds} from './markSentenceEnds';

test.each([
  'i hate my job. i want to change careers',
  'my sister ignores me. what should i do',
])('%j gets its period back', text => {
  expect(markSentenceEnds(text.replace('.', ''))).toBe(text);
});

test.each([
  'i am tired because i work nights',
  'i spend money i do not have',
  'every idea i have seems dull',
  'why do not i feel close to anyone',
  'how can i tell my parents i want to move',
])('%j stays one sentence', text => {
  expect(markSentenceEnds(text)).toBe(text);
});

test('a list of adjectives reads the same without its commas', () => {
  expect(markSentenceEnds('be calm confident and kind')).toBe(
    markSentenceEnds('be calm, confident, and kind'),
  );
});
