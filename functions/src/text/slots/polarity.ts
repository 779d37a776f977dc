import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import {PERSONS} from './phraseGrammar';
import {getWord} from './tokens';
import type {Clause} from './tokens';

const NEGATION_DISTANCE = 2;
const FIRST_PERSON_PRONOUNS = ['i', 'me', 'myself', 'we', 'us'];

export function isNegated(clause: Clause, index: number): boolean {
  return clause
    .slice(Math.max(0, index - NEGATION_DISTANCE), index)
    .some(({word}) => WORDS.negations.includes(word));
}

function isOtherSubject(clause: Clause, index: number): boolean {
  const isOtherPerson =
    TOPICS.otherSubjects.includes(clause[index].word) ||
    PERSONS.has([clause[index]]);
  const start = getWord(clause, index - 1) === 'my' ? index - 1 : index;
  // In "I snap at my kids and want to relax", the kids are an object.
  const isObject =
    GRAMMAR.prepositions.includes(getWord(clause, start - 1)) ||
    ['and', 'but'].includes(getWord(clause, index + 1));
  return isOtherPerson && !isObject;
}

/** True when the last subject before `index` is someone other than the user. */
export function hasOtherSubject(clause: Clause, index: number): boolean {
  const precedingTokens = clause.slice(0, index);
  const userIndex = precedingTokens.findLastIndex(({word}) =>
    FIRST_PERSON_PRONOUNS.includes(word),
  );
  const otherIndex = precedingTokens.findLastIndex((_, tokenIndex) =>
    isOtherSubject(clause, tokenIndex),
  );
  return otherIndex > userIndex;
}
