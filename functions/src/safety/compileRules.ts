import {SAFETY_RULES} from '@sotto/content/lexicon';

import {compilePatterns} from '../text/words';

const TERMS: Record<string, string[]> = SAFETY_RULES.terms;

/** In `pattern`, `<name>` stands for any entry of that term list. */
function expandTerms(pattern: string): string {
  return pattern.replace(
    /<(\w+)>/g,
    (_, name) => `(?:${TERMS[name].map(expandTerms).join('|')})`,
  );
}

export function compileRules(
  patterns: readonly string[],
  flags?: string,
): RegExp {
  return compilePatterns(patterns.map(expandTerms), flags);
}
