import {SHORTHAND, SHORTHAND_PATTERNS} from '@sotto/content/shorthand';
import {foldLatinText} from '@sotto/domain/pacing';

import {memoize} from './memoize';

/** One request normalizes its text and each of its phrases many times. */
const MAX_CACHED_TEXT_COUNT = 200;

const REPLACEMENTS: [RegExp, string][] = [
  [/https?:\/\/\S+/g, ' '],
  [/(?<=\bi )(?:[❤♥]|<3)/g, 'love'],
  // List markers, then emoticons.
  [/^[ \t]*(?:\d{1,2}[.)]|[-*•])\s/gm, ''],
  [/(?<!\w)[:;]-?[()/dp](?!\w)|<3/g, ' '],
  // Hashtags after a sentence are not part of it.
  [
    /(?<!\b(?:so|am|is|i'm|im|and|my|the|a|of|very|too|to|feel|feeling)) (?=#[a-z]\w*(?: #|\s*$))/g,
    '. ',
  ],
  [/\s[&+]\s|&/g, ' and '],
  [/[\n\r;!?]+|:(?!\d)|\.{2,}/g, '. '],
  [/[—–()]|\s-+\s|-{2,}/g, ', '],
  [/[^\p{L}\p{N}\p{Sc}\s.,:'%/*-]/gu, ' '],
  // Quotation marks, as opposed to apostrophes inside a word.
  [/(?<![\p{L}\p{N}])'|'(?![\p{L}\p{N}])/gu, ''],
  [/\s+/g, ' '],
  [/^ | $/g, ''],
  ...SHORTHAND_PATTERNS.map(({pattern, replacement}): [RegExp, string] => [
    new RegExp(pattern, 'g'),
    replacement,
  ]),
];

const SHORTHAND_PATTERN = new RegExp(
  `(?<![\\w'*/-])(?:${[...SHORTHAND.keys()]
    .sort((first, second) => second.length - first.length)
    .join('|')})(?![\\w'*/-])`,
  'g',
);

/** A run of periods and commas, except a separator inside a number. */
const PUNCTUATION_RUN = / ?(?:(?<!\d)[.,]|[.,](?!\d))[., ]*/g;

function applyReplacements(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldLatinText(text).toLowerCase(),
  )
    .replace(SHORTHAND_PATTERN, match => SHORTHAND.get(match) ?? match)
    .replace(/ +/g, ' ')
    .replace(PUNCTUATION_RUN, run => (run.includes('.') ? '. ' : ', '))
    .replace(/^[., ]+|[., ]+$/g, '');
}

/**
 * Lower-cases `text`, removes emoji and quotation marks, and expands contractions and
 * shorthand. Clauses are separated by ". " or ", ", and nothing follows the last one.
 */
export const normalizeText = memoize(applyReplacements, MAX_CACHED_TEXT_COUNT);
