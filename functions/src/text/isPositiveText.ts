import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import {normalizeText} from './normalizeText';
import {compilePatterns} from './words';

const NEGATIVE_WORD = compilePatterns([
  ...WORDS.negations,
  ...WORDS.problems.map(word => `${word}s?`),
  ...WORDS.insults,
  ...WORDS.blocked,
]);
const HEDGE = compilePatterns(WORDS.hedges);
const AFFIRMING_WORD = compilePatterns([
  ...WORDS.affirmingWords,
  ...GRAMMAR.adjectives,
  ...TOPICS.plain.state,
  ...TOPICS.plain.quality,
]);

/** True when `text` has no negation, names no problem and insults nobody. */
export function isPositiveText(text: string): boolean {
  return !NEGATIVE_WORD.test(normalizeText(text));
}

/** Stricter, for a sentence spoken as the user wrote it: "I am too much" has no negative word. */
export function isAffirmingSentence(text: string): boolean {
  const normalizedText = normalizeText(text);
  return (
    isPositiveText(text) &&
    AFFIRMING_WORD.test(normalizedText) &&
    !HEDGE.test(normalizedText)
  );
}
