import {
  isVowel,
  removeStress,
  type Sentence,
  type Word,
} from '../text/sentence';
import {splitIntoSyllables} from './splitIntoSyllables';

export interface SyllableNode {
  /** In the voices' phone set: lower case, no stress, and "ax" for schwa. */
  phones: string[];
  vowel: string;
  isStressed: boolean;
  isAccented: boolean;
}

export interface WordNode {
  wordClass: string;
  syllables: SyllableNode[];
}

export interface PhraseNode {
  words: WordNode[];
  syllables: SyllableNode[];
  pauseSec: number;
}

/** One sentence as the hierarchy that full-context labels describe. */
export interface Utterance {
  phrases: PhraseNode[];
  words: WordNode[];
  syllables: SyllableNode[];
}

export const CONTENT_WORD_CLASS = 'content';

/** Festival's "guessed part of speech" classes, which the voices were trained with. */
const FUNCTION_WORDS = {
  in: 'of for in on that with by at from as if against about before because under after over into while without through between among until per up down than',
  to: 'to',
  det: 'the a an no some this each another those every all any these both neither many',
  md: 'will may would can could should must ought might',
  cc: 'and but or plus yet nor',
  wp: 'who what where how when',
  pps: 'her his their its our mine',
  aux: 'is am are was were has have had be',
};
const WORD_CLASSES = new Map(
  Object.entries(FUNCTION_WORDS).flatMap(([wordClass, words]) =>
    words.split(' ').map(word => [word, wordClass]),
  ),
);
const PRONOUN = /^(i|you|your|it|me|my|we|he|she|they|them|there)('|$)/;

function convertPhone(phone: string): string {
  return phone === 'AH0' ? 'ax' : removeStress(phone).toLowerCase();
}

function createWordNode({text, phones}: Word): WordNode {
  const wordClass = WORD_CLASSES.get(text) ?? CONTENT_WORD_CLASS;
  const takesAccent = wordClass === CONTENT_WORD_CLASS && !PRONOUN.test(text);
  const syllables = splitIntoSyllables(phones).map(syllablePhones => {
    const vowel = syllablePhones.find(isVowel) ?? 'novowel';
    return {
      phones: syllablePhones.map(convertPhone),
      vowel: convertPhone(vowel),
      isStressed: !vowel.endsWith('0'),
      isAccented: takesAccent && vowel.endsWith('1'),
    };
  });
  return {wordClass, syllables};
}

export function createUtterance(sentence: Sentence): Utterance {
  const phrases = sentence.phrases.map(phrase => {
    const words = phrase.words.map(createWordNode);
    const syllables = words.flatMap(word => word.syllables);
    return {words, syllables, pauseSec: phrase.pauseSec};
  });
  return {
    phrases,
    words: phrases.flatMap(phrase => phrase.words),
    syllables: phrases.flatMap(phrase => phrase.syllables),
  };
}
