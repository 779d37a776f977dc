import {createLoader} from './createLoader';
import {loadDictionary} from './dictionary';
import type {Dictionary} from './dictionary';
import {normalizeText} from './normalizeText';

/** A shorter word has too many neighbors for one edit to identify it. */
const MIN_EDITED_WORD_LENGTH = 6;
/** The dictionary lacks the second half of compounds such as "open-hearted". */
const CORRECTABLE_WORD = /(?<!(?<!self)-)\b[a-z][a-z\d]{2,}\b/g;
const DIGIT_LETTERS: Record<string, string> = {0: 'o', 1: 'i', 3: 'e', 4: 'a'};

/** The words that the lexicon mentions, which are the only targets of a correction. */
const loadVocabulary = createLoader(async () => {
  const [{GRAMMAR, SAFETY_RULES, THEME_KEYWORDS, TOPICS}, dictionary] =
    await Promise.all([import('@sotto/content/lexicon'), loadDictionary()]);
  const json = JSON.stringify([GRAMMAR, SAFETY_RULES, THEME_KEYWORDS, TOPICS]);
  return [...new Set(json.match(/[a-z]{3,}/g))].filter(
    word => dictionary.findSpelling(word) === word,
  );
});

function isTypoOf(typo: string, word: string): boolean {
  if (typo[0] !== word[0] || Math.abs(typo.length - word.length) > 1) {
    return false;
  }
  const index = [...`${typo} `].findIndex((letter, at) => letter !== word[at]);
  const typoRest = typo.slice(index);
  const wordRest = word.slice(index);
  const isTransposed =
    typoRest[1] + typoRest[0] + typoRest.slice(2) === wordRest;
  const isOneEditApart =
    typoRest.slice(1) === wordRest ||
    typoRest === wordRest.slice(1) ||
    typoRest.slice(1) === wordRest.slice(1);
  return (
    isTransposed || (isOneEditApart && word.length >= MIN_EDITED_WORD_LENGTH)
  );
}

function correctWord(
  word: string,
  dictionary: Dictionary,
  vocabulary: string[],
): string {
  const knownForm = [
    word,
    word.replace(/in$/, 'ing'),
    word.replace(/(.)\1{2,}/g, '$1$1'),
    word.replace(/(.)\1{2,}/g, '$1'),
    word.replace(/[0134](?=[a-z])/g, digit => DIGIT_LETTERS[digit]),
  ].find(form => dictionary.findSpelling(form) !== null);
  if (knownForm !== undefined) {
    return knownForm;
  }
  const candidates = vocabulary.filter(candidate => isTypoOf(word, candidate));
  return candidates.length === 1 ? candidates[0] : word;
}

/**
 * Normalizes `text` and repairs stretched words ("sooo"), a dropped "g", digits typed for
 * letters, and typos with exactly one neighbor in the lexicon. A general spelling corrector
 * would invent meaning.
 */
export async function cleanText(text: string): Promise<string> {
  const [dictionary, vocabulary] = await Promise.all([
    loadDictionary(),
    loadVocabulary(),
  ]);
  return normalizeText(text).replace(CORRECTABLE_WORD, word =>
    correctWord(word, dictionary, vocabulary),
  );
}
