import {TOPICS, WORDS} from '@sotto/content/lexicon';

import {PERSONS} from './phraseGrammar';
import type {Clause} from './tokens';

const NEGATION_DISTANCE = 2;
const FIRST_PERSON_PRONOUNS = ['i', 'me', 'myself', 'we', 'us'];

export function isNegated(clause: Clause, index: number): boolean {
  return clause
    .slice(Math.max(0, index - NEGATION_DISTANCE), index)
    .some(({word}) => WORDS.negations.includes(word));
}

/** True when the person mentioned last before `index` is someone other than the user. */
export function hasOtherSubject(clause: Clause, index: number): boolean {
  const precedingTokens = clause.slice(0, index);
  const userIndex = precedingTokens.findLastIndex(({word}) =>
    FIRST_PERSON_PRONOUNS.includes(word),
  );
  const otherIndex = precedingTokens.findLastIndex(
    (token, tokenIndex) =>
      (TOPICS.otherSubjects.includes(token.word) || PERSONS.has([token])) &&
      // In "I snap at my kids and want to relax", the subject is still the user.
      !['and', 'but'].includes(clause[tokenIndex + 1]?.word),
  );
  return otherIndex > userIndex;
}
