export interface Word {
  /** Lower case. */
  text: string;
  /** ARPAbet as in the CMU dictionary: vowels end in their stress, 0 to 2. */
  phones: string[];
}

export interface Phrase<WordType = Word> {
  words: WordType[];
  /** The pause after the phrase, at tempo 1. */
  pauseSec: number;
}

export interface Sentence<WordType = Word> {
  phrases: Phrase<WordType>[];
  isQuestion: boolean;
}

export function listWords<WordType>(
  sentences: Sentence<WordType>[],
): WordType[] {
  return sentences.flatMap(({phrases}) => phrases.flatMap(({words}) => words));
}

/** Indexed by word, across all lines. */
export type PhoneReplacements = (string[] | undefined)[];

/** In place. Returns `lines`. */
export function replacePhones(
  lines: Sentence[][],
  replacements: PhoneReplacements,
): Sentence[][] {
  lines.flatMap(listWords).forEach((word, index) => {
    word.phones = replacements[index] ?? word.phones;
  });
  return lines;
}

export function isVowel(phone: string): boolean {
  return /^[AEIOU]/.test(phone);
}

export function removeStress(phone: string): string {
  return phone.replace(/\d/, '');
}
