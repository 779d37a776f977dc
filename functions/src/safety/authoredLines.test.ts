import {FRAMES} from '@sotto/content/frames';
import {SUBLIMINAL_STAGES} from '@sotto/content/stages';
import {THEMES} from '@sotto/content/themes';
import {expect, test} from 'vitest';

import {convertToFirstPerson} from '../text/convertPerson';
import {loadDictionary} from '../text/dictionary';
import {normalizeText} from '../text/normalizeText';
import {splitWords} from '../text/words';
import {collectStrings, listAuthoredLines, removeFrame} from './authoredLines';
import {applySafetyRules} from './safetyRules';

const LINES = listAuthoredLines();

test('no authored line matches a safety rule', () => {
  const flaggedLines = LINES.filter(
    line =>
      applySafetyRules(convertToFirstPerson(normalizeText(line))).verdict !==
      'allow',
  );

  expect(flaggedLines).toEqual([]);
});

test('no authored line promises an outcome', () => {
  const claim = /\b(rewir\w+|reprogram\w*|proven|heals|cures?)\b/i;

  expect(LINES.filter(line => claim.test(line))).toEqual([]);
});

test('no sentence is authored twice', () => {
  const sentences = LINES.flatMap(line => line.split(/(?<=[.?]) /)).sort();

  expect(
    sentences.filter((sentence, index) => sentence === sentences[index + 1]),
  ).toEqual([]);
});

test('every authored word is in the dictionary', async () => {
  const dictionary = await loadDictionary();
  const words = new Set(
    LINES.flatMap(line => splitWords(normalizeText(line).replace(/'s\b/g, ''))),
  );

  expect(
    [...words].filter(word => dictionary.findSpelling(word) === null),
  ).toEqual([]);
});

test('no authored affirmation contains a negation', () => {
  const affirmations = collectStrings([
    SUBLIMINAL_STAGES,
    [...Object.values(THEMES), ...Object.values(FRAMES)].map(
      source => source.affirmations,
    ),
  ]);
  const negation = /\b(no|not|never|cannot|nothing|nobody|without)\b|n't/i;

  expect(affirmations.filter(line => negation.test(line))).toEqual([]);
});

test.each([
  ['I choose to eat better.', 'to eat better'],
  [
    'This world has no need of me at all.',
    'This world has no need of me at all.',
  ],
])('removeFrame(%j) is %j', (line, expectedText) => {
  expect(removeFrame(line)).toBe(expectedText);
});
