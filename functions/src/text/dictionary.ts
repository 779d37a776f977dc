import {createLoader} from './createLoader';
import {capitalizeText} from './words';

export interface Dictionary {
  /** Returns the lower-case `word` as English writes it ("Spanish"), or null if it is unknown. */
  findSpelling(word: string): string | null;
}

export const loadDictionary = createLoader(async (): Promise<Dictionary> => {
  const [{default: nspell}, {default: english}, {WORDS}] = await Promise.all([
    import('nspell'),
    import('dictionary-en'),
    import('@sotto/content/lexicon'),
  ]);
  const checker = nspell(Buffer.from(english.aff), Buffer.from(english.dic));
  WORDS.informal.forEach(word => checker.add(word));
  // The dictionary also has lower-case entries for some of these, such as "french".
  const properNames = new Map(
    WORDS.informal
      .filter(word => word !== word.toLowerCase())
      .map(word => [word.toLowerCase(), word]),
  );
  return {
    findSpelling: word =>
      properNames.get(word) ??
      [word, capitalizeText(word)].find(form => checker.correct(form)) ??
      null,
  };
});
