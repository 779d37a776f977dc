import {REFLECTION_LEXICON} from '@sotto/content/guide';

import {convertToSecondPerson} from '../../../text/convertPerson';
import {joinTokens} from '../../../text/slots/tokens';
import {capitalizeText} from '../../../text/words';
import type {Sentence} from './sentences';

const CONTRACTIONS: Record<string, string> = REFLECTION_LEXICON.contractions;
const CONTRACTIBLE_PHRASES = Object.keys(CONTRACTIONS);
const NEGATIONS = CONTRACTIBLE_PHRASES.filter(phrase => phrase.endsWith('not'));
/** "Who I am" cannot become "who I'm", but a negation can be contracted anywhere. */
const CONTRACTIBLE = new RegExp(
  `\\b(?:${NEGATIONS.join('|')})\\b|(?<!\\b(?:who|what|whatever|where|how|as|than|person|way) )\\b(?:${CONTRACTIBLE_PHRASES.join('|')})(?= (?!(?:and|but|or|when|I)\\b))`,
  'g',
);

export function contractWords(text: string): string {
  return text
    .replace(CONTRACTIBLE, words => CONTRACTIONS[words])
    .replace(/’ll not\b/g, ' won’t')
    .replace(/'/g, '’');
}

/** Uncontracted, so that the result can still be converted to the second person. */
export function formatPhrase(sentence: Sentence): string {
  return joinTokens(sentence).replace(/,$/, '');
}

export function formatQuote(sentence: Sentence): string {
  return capitalizeText(contractWords(formatPhrase(sentence)));
}

export function formatInSecondPerson(phrase: string): string {
  // The leading space marks `phrase` as the middle of a sentence, so "I" becomes "you" in lower case.
  return contractWords(convertToSecondPerson(` ${phrase}`)).trim();
}
