import {createLoader} from './createLoader';
import {loadDictionary} from './dictionary';
import {splitWords} from './words';

/** One unknown word is usually a name, a typo or a British spelling. */
const MIN_UNKNOWN_WORD_COUNT = 2;
const MIN_UNKNOWN_LETTER_COUNT = 8;
const MIN_UNKNOWN_LETTER_SHARE = 0.4;

const loadDetector = createLoader(
  async () => (await import('eld/extrasmall')).eld,
);

/**
 * The detector is unreliable on short text, so it decides only when much of `cleanedText` is
 * missing from the English dictionary. Text without letters counts as English.
 */
export async function isEnglishText(cleanedText: string): Promise<boolean> {
  const words = splitWords(cleanedText).filter(word => !/^\d/.test(word));
  const letters = words.join('');
  if (letters.replace(/[\w']/g, '').length > letters.length / 2) {
    return false;
  }
  const dictionary = await loadDictionary();
  const unknownWords = words.filter(
    word => dictionary.findSpelling(word) !== word,
  );
  const unknownLetterCount = unknownWords.join('').length;
  if (
    unknownWords.length < MIN_UNKNOWN_WORD_COUNT ||
    unknownLetterCount < MIN_UNKNOWN_LETTER_COUNT ||
    unknownLetterCount < letters.length * MIN_UNKNOWN_LETTER_SHARE
  ) {
    return true;
  }
  return (await loadDetector()).detect(cleanedText).language === 'en';
}
