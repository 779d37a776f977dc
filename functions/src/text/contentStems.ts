import {WORDS} from '@sotto/content/lexicon';

import {getStem, splitWords} from './words';

const STOP_WORDS = new Set(WORDS.stopWords);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** The stems of the words that carry the meaning of `lowerCaseText`. */
export function listContentStems(lowerCaseText: string): string[] {
  return splitWords(lowerCaseText)
    .filter(word => !isStopWord(word))
    .map(getStem);
}
