import type {Phrase, Sentence} from './sentence';

const CLAUSE_PAUSE_SEC = 0.25;
const COMMA_PAUSE_SEC = 0.45;
const DASH_PAUSE_SEC = 0.55;
const SENTENCE_PAUSE_SEC = 0.7;
const ELLIPSIS_PAUSE_SEC = 1;

/** A dotted initialism or a word, then everything up to the next word. */
const WORD_AND_SEPARATOR =
  /((?:[a-z]\.)+[a-z](?![a-z'])|[a-z]+(?:'[a-z]+)*)([^a-z]*)/gi;
const CONJUNCTION =
  /^(and|but|or|because|while|until|when|where|which|as|so|if|like|without|before)$/i;
const MAX_PHRASE_WORD_COUNT = 13;
const MIN_CLAUSE_WORD_COUNT = 5;

function getPauseSec(separator: string): number {
  if (separator.includes('..')) {
    return ELLIPSIS_PAUSE_SEC;
  }
  if (/[.!?\n]/.test(separator)) {
    return SENTENCE_PAUSE_SEC;
  }
  if (/[;:—–]| -|--/.test(separator)) {
    return DASH_PAUSE_SEC;
  }
  return /[,()]/.test(separator) ? COMMA_PAUSE_SEC : 0;
}

/** Breaks a long unpunctuated phrase before the conjunction nearest to its middle. */
function splitLongPhrase(phrase: Phrase<string>): Phrase<string>[] {
  const {words, pauseSec} = phrase;
  const getShorterLength = (index: number): number =>
    Math.min(index, words.length - index);
  const [breakIndex] = [...words.keys()]
    .filter(index => CONJUNCTION.test(words[index]))
    .filter(index => getShorterLength(index) >= MIN_CLAUSE_WORD_COUNT)
    .sort(
      (first, second) => getShorterLength(second) - getShorterLength(first),
    );
  if (words.length <= MAX_PHRASE_WORD_COUNT || breakIndex === undefined) {
    return [phrase];
  }
  return [
    {words: words.slice(0, breakIndex), pauseSec: CLAUSE_PAUSE_SEC},
    {words: words.slice(breakIndex), pauseSec},
  ].flatMap(splitLongPhrase);
}

/** Splits normalized text into sentences, phrases and words. Words keep their case. */
export function splitSentences(text: string): Sentence<string>[] {
  const sentences: Sentence<string>[] = [];
  let phrases: Phrase<string>[] = [];
  let words: string[] = [];

  for (const [, word, separator] of `${text}\n`.matchAll(WORD_AND_SEPARATOR)) {
    words.push(word);
    const pauseSec = getPauseSec(separator);
    if (pauseSec > 0) {
      phrases.push(...splitLongPhrase({words, pauseSec}));
      words = [];
    }
    if (pauseSec >= SENTENCE_PAUSE_SEC) {
      sentences.push({phrases, isQuestion: separator.includes('?')});
      phrases = [];
    }
  }
  return sentences;
}
