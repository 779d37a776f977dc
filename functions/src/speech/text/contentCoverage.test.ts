import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {ENROLLMENT_PROMPTS} from '@sotto/content/voiceClone';
import {STOCK_VOICES} from '@sotto/content/voices';
import {expect, test} from 'vitest';

import {PROJECT_ROOT} from '../../../../tools/projectRoot';
import {lookUpWord} from './lexicon';
import {normalizeText} from './normalizeText';
import {listWords, removeStress} from './sentence';
import {splitSentences} from './splitSentences';
import {transcribeLines} from './transcribeLines';

const CONTENT_DIRECTORY = path.join(PROJECT_ROOT, 'content');
/** Legal text, word lists and training rows with deliberate misspellings are never voiced. */
const UNVOICED_PATH =
  /^(classifiers|crisis|legal|lexicon|music|node_modules|pronunciation|shorthand|training)\b/;
const ENGLISH_PHONEME_COUNT = 39;

function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') {
    return [value];
  }
  return Object.values(value ?? {}).flatMap(collectStrings);
}

/** Skips ids, patterns and front matter, and removes {slot} and [pause] markup. */
function readSentences(relativePath: string): string[] {
  const text = readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
  const strings = relativePath.endsWith('.json')
    ? collectStrings(JSON.parse(text))
    : text.split('\n');
  return strings
    .filter(string => /^[A-Z{[].* .*[.?!]$/.test(string))
    .map(sentence => sentence.replace(/\{.*?\}('s)?|\[.*?\]/g, ''));
}

test('every word of the voiced content has a dictionary or override entry', () => {
  const sentences = readdirSync(CONTENT_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(
      filePath =>
        /\.(json|txt)$/.test(filePath) && !UNVOICED_PATH.test(filePath),
    )
    .flatMap(readSentences)
    .concat(
      ENROLLMENT_PROMPTS,
      STOCK_VOICES.map(({previewText}) => previewText),
    );
  const words = sentences.flatMap(sentence =>
    listWords(splitSentences(normalizeText(sentence).toLowerCase())),
  );

  const unknownWords = [...new Set(words)].filter(word => !lookUpWord(word));

  expect(words.length).toBeGreaterThan(10_000);
  expect(
    unknownWords.join(' '),
    'Add these to content/pronunciation/overrides.json',
  ).toBe('');
});

test('the enrollment prompts use every English phoneme', () => {
  const phones = transcribeLines(ENROLLMENT_PROMPTS)
    .flatMap(listWords)
    .flatMap(word => word.phones.map(removeStress));

  expect(new Set(phones).size).toBe(ENGLISH_PHONEME_COUNT);
});
