import {expect, test} from 'vitest';

import {splitSentences} from './splitSentences';

test('a comma pauses for less time than a period', () => {
  const [{phrases}] = splitSentences('Breathe in, and out.');

  expect(phrases[0].pauseSec).toBeLessThan(phrases[1].pauseSec);
});

test('a line without final punctuation keeps its last words', () => {
  expect(splitSentences('Rest. i am here')[1].phrases[0].words).toEqual([
    'i',
    'am',
    'here',
  ]);
});

test('a hyphen inside a compound does not break the phrase', () => {
  expect(splitSentences('My self-worth grows.')[0].phrases).toHaveLength(1);
});

test('a long phrase breaks before a conjunction', () => {
  const [{phrases}] = splitSentences(
    'Let the long day slide off your shoulders while the evening settles all around you.',
  );

  expect(phrases.map(({words}) => words[0])).toEqual(['Let', 'while']);
});

test('a question mark inside quotes marks a question', () => {
  expect(
    splitSentences('Ask, "What do I need?" Wait.').map(
      ({isQuestion}) => isQuestion,
    ),
  ).toEqual([true, false]);
});
