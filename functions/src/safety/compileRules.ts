import {SAFETY_RULES} from '@sotto/content/lexicon';

import {compilePatterns} from '../text/words';

const TERMS: Record<string, string[]> = SAFETY_RULES.terms;

/** A named group of related phrases. A cue alone decides nothing. */
export interface Cue<Label> {
  name: string;
  /** The classifier label that the cue suggests. Null for a context cue, such as a wish. */
  label: Label;
  pattern: RegExp;
}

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

export function compileCues<Label>(
  groups: Record<string, string[]>,
  label: Label,
): Cue<Label>[] {
  return Object.entries(groups).map(([name, patterns]) => ({
    name,
    label,
    pattern: compileRules(patterns),
  }));
}
