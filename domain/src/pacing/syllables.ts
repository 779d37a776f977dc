const SYLLABLES_PER_DIGIT = 1.5;
/** From three digits up, each digit also brings a word such as "hundred" or "thousand". */
const SYLLABLES_PER_LONG_NUMBER_DIGIT = 2.5;
const SYLLABLES_PER_SYMBOL = 2;
const TOKEN = /[a-z]+(?:'[a-z]+)*|\d+|[$£€¥₹%&+=@#°×]/gi;
const SPELLED_WORD = /^([A-Z]{2,5}|[^aeiouyAEIOUY]+)$/;
const SILENT_ENDING = /([^aeiouyl]|[aeiouy]l)es?$|[^aeiouytd]ed$/;

function estimateWordSyllableCount(word: string): number {
  const vowelGroupCount = word.match(/[aeiouy]{1,3}/g)?.length ?? 0;
  const silentVowelCount = SILENT_ENDING.test(word) ? 1 : 0;
  // The length term covers words that are mostly consonants.
  return Math.max(1, vowelGroupCount - silentVowelCount, word.length / 6);
}

function estimateTokenSyllableCount(token: string): number {
  if (/\d/.test(token)) {
    return (
      token.length *
      (token.length < 3 ? SYLLABLES_PER_DIGIT : SYLLABLES_PER_LONG_NUMBER_DIGIT)
    );
  }
  if (!/[a-z]/i.test(token)) {
    return SYLLABLES_PER_SYMBOL;
  }
  // "W" is the only letter whose name has three syllables.
  return SPELLED_WORD.test(token)
    ? token.replace(/w/gi, 'www').length
    : estimateWordSyllableCount(token.toLowerCase());
}

/** Estimates from spelling alone, because the app does not ship the pronunciation dictionary. */
export function estimateSyllableCount(asciiText: string): number {
  const hasLowerCase = /[a-z]/.test(asciiText);
  const text = hasLowerCase ? asciiText : asciiText.toLowerCase();
  const tokens: string[] = text.match(TOKEN) ?? [];
  return tokens.reduce(
    (total, token) => total + estimateTokenSyllableCount(token),
    0,
  );
}
