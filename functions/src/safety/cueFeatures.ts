import type {TextFeatures} from '../text/linearClassifier';
import {getStem} from '../text/words';

/** Longer than the embedding, because wording separates risk from distress better than topic does. */
const TERM_VECTOR_LENGTH = 1.5;

/** `^` and `$` stand for the start and the end of the text. */
function listBigrams(stems: readonly string[]): string[] {
  return [...stems, '$'].map(
    (stem, index) => `${stems[index - 1] ?? '^'} ${stem}`,
  );
}

/** Every unordered pair, including each name with itself. */
function listCuePairs(names: readonly string[]): string[] {
  return names.flatMap((first, index) =>
    names.slice(index).map(second => `${first}+${second}`),
  );
}

/**
 * The terms are stems, bigrams and cue pairs. A pair such as `death+relief` carries what a
 * classifier learned from one wording to the other wordings of both cues.
 */
export function createCueFeatures(
  words: readonly string[],
  cueNames: readonly string[],
  embedding: number[],
): TextFeatures {
  const stems = words.map(getStem);
  const terms = new Set([
    ...stems,
    ...listBigrams(stems),
    ...listCuePairs(cueNames),
  ]);
  return {
    embedding,
    stems: [...terms],
    stemValue: TERM_VECTOR_LENGTH / Math.sqrt(terms.size),
  };
}
