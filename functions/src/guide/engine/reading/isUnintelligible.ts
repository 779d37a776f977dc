import {loadDictionary} from '../../../text/dictionary';
import {splitWords} from '../../../text/words';

const MIN_KNOWN_WORD_SHARE = 0.5;

/** The dictionary lacks many real words, such as "lockdown". */
const UNPRONOUNCEABLE = /^[^aeiouy]{3,}$|[^aeiouy]{4}|q[^u]/;

export async function isUnintelligible(cleanedText: string): Promise<boolean> {
  const dictionary = await loadDictionary();
  const words = splitWords(cleanedText).filter(
    word => word !== 'i' && !/^\d/.test(word),
  );
  const knownWords = words.filter(
    word =>
      word.length > 1 &&
      (dictionary.findSpelling(word) !== null || !UNPRONOUNCEABLE.test(word)),
  );
  return knownWords.length < words.length * MIN_KNOWN_WORD_SHARE;
}
