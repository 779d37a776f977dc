import type {RiskLabel} from '@sotto/content/classifiers';

import type {TextFeatures} from '../text/linearClassifier';
import {getStem} from '../text/words';
import {findCues} from './riskCues';
import {maskBenignPhrases} from './safetyRules';

/** Longer than the embedding, because wording separates risk from distress better than topic does. */
const TERM_VECTOR_LENGTH = 1.5;

interface RiskFeatures extends TextFeatures {
  cuedLabels: RiskLabel[];
}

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
 * Adds bigrams and cue pairs to the stems. A pair such as `death+relief` carries what the
 * classifier learned from one wording to the other wordings of both cues.
 */
export function createRiskFeatures(
  cleanedText: string,
  embedding: number[],
): RiskFeatures {
  const stems = maskBenignPhrases(cleanedText).split(' ').map(getStem);
  const cues = findCues(cleanedText);
  const terms = new Set([
    ...stems,
    ...listBigrams(stems),
    ...listCuePairs(cues.map(({name}) => name)),
  ]);
  return {
    embedding,
    stems: [...terms],
    stemValue: TERM_VECTOR_LENGTH / Math.sqrt(terms.size),
    cuedLabels: cues.flatMap(({label}) => label ?? []),
  };
}
