import {WORDS} from '@sotto/content/lexicon';

import {normalizeText} from './normalizeText';
import {compilePatterns} from './words';

const NEGATIVE_WORD = compilePatterns([
  ...WORDS.negations,
  ...WORDS.problems,
  ...WORDS.insults,
  ...WORDS.blocked,
]);

/** True when `text` has no negation, names no problem and insults nobody. */
export function isPositiveText(text: string): boolean {
  return !NEGATIVE_WORD.test(normalizeText(text));
}
