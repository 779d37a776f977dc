const WORD = /[\p{L}\p{N}]+(?:'[\p{L}\p{N}]+)*/gu;
const INFLECTION = /(?<=\w{3})(?:'s|ing|ed|ies|es|(?<!s)s|ly|e|y)$/;

/** Splits at spaces, hyphens and punctuation. */
export function splitWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** A rough stem, sufficient to equate "exercise", "exercises" and "exercising". */
export function getStem(word: string): string {
  return word.replace(INFLECTION, '');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Matches any of the regular expressions in `patterns` at word boundaries. */
export function compilePatterns(
  patterns: readonly string[],
  flags = '',
): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, flags);
}
