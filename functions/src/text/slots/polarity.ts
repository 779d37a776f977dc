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
    PERSONS.has([
      {...clause[index], word: clause[index].word.replace(/'s$/, '')},
    ]);
  const start = getWord(clause, index - 1) === 'my' ? index - 1 : index;
  const nextWord = getWord(clause, index + 1);
  // The kids are an object in "I snap at my kids", but a subject in "sick of my kids fighting".
  const isObject =
    ['and', 'but'].includes(nextWord) ||
    (clause[index].word === 'someone' && nextWord === 'to') ||
    (GRAMMAR.prepositions.includes(getWord(clause, start - 1)) &&
      !nextWord.endsWith('ing') &&
      !/^(?:his|their)$|'s$/.test(clause[index].word));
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
