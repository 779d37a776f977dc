import {ANSWER_LEXICON} from '@sotto/content/guide';

import {capitalizeText, compilePatterns} from '../../../text/words';
import {removeRejectedWords} from './readSessionChoices';

const OCCASION = compilePatterns(ANSWER_LEXICON.occasions);
const WEEKDAY = /\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b/;
const PERIODS = ANSWER_LEXICON.periods.map(({pattern, phrase}) => ({
  pattern: compilePatterns([pattern]),
  phrase,
}));

/** When an example took place. Completes "Thinking back to…". */
export function findOccasion(content: string): string | null {
  return OCCASION.exec(content)?.[0].replace(WEEKDAY, capitalizeText) ?? null;
}

/** When an origin took place. Completes "It goes back to…". */
export function findPeriod(content: string): string | null {
  for (const {pattern, phrase} of PERIODS) {
    const match = pattern.exec(removeRejectedWords(content));
    if (match !== null) {
      return phrase.replace('$1', match[1]);
    }
  }
  return null;
}
