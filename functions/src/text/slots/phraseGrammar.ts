// Each read function takes the index where a phrase should begin and returns the index after it.
import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import {isStopWord} from '../contentStems';
import {PhraseSet} from './PhraseSet';
import {readShortClause} from './shortClauses';
import {getWord, hasTag, NUMBER} from './tokens';
import type {Clause} from './tokens';

const {owned, implied, plain} = TOPICS;

export const MODIFIERS = new PhraseSet(GRAMMAR.modifiers);
export const PERSONS = new PhraseSet(
  owned.person,
  owned.child,
  owned.absentPerson,
  implied.person,
  TOPICS.pets,
);
export const PROBLEMS = new PhraseSet(
  WORDS.problems,
  owned.absentPerson,
  plain.feeling,
  plain.mood,
  plain.habit,
  plain.temptation,
);

const DETERMINERS = new PhraseSet(GRAMMAR.determiners);
const PRONOUN_OBJECTS = new PhraseSet(GRAMMAR.pronounObjects);
/** Nouns that are grammatical without a determiner. */
const MASS_NOUNS = new PhraseSet(
  GRAMMAR.massNouns,
  plain.activity,
  plain.topic,
  plain.temptation,
  plain.quality,
  plain.feeling,
  plain.habit,
);
export const COUNT_NOUNS = new PhraseSet(
  GRAMMAR.countNouns,
  ...Object.values(owned),
  ...Object.values(implied),
);

export function isNoun(clause: Clause, index: number): boolean {
  const word = getWord(clause, index);
  return (
    hasTag(clause, index, 'Noun') &&
    !hasTag(clause, index, 'Pronoun') &&
    clause[index].spelling !== null &&
    !isStopWord(word) &&
    !GRAMMAR.clauseBoundaries.includes(word) &&
    /^[a-z]{3,}$/.test(word) &&
    !word.endsWith('ing')
  );
}

function readNoun(clause: Clause, start: number): number | null {
  return (
    COUNT_NOUNS.findEnd(clause, start) ??
    MASS_NOUNS.findEnd(clause, start) ??
    (isNoun(clause, start) ? start + 1 : null)
  );
}

/** Listed modifiers, and at most one other adjective directly before a noun. */
function skipModifiers(clause: Clause, start: number): number {
  const index = MODIFIERS.skipEntries(clause, start);
  const isAdjective =
    hasTag(clause, index, 'Adjective') &&
    clause[index].spelling !== null &&
    !isStopWord(clause[index].word) &&
    readNoun(clause, index) === null &&
    readNoun(clause, index + 1) !== null;
  return isAdjective ? index + 1 : index;
}

/** A pronoun, an amount, or: determiner? number? modifier* noun noun? */
export function readNounPhrase(clause: Clause, start: number): number | null {
  const pronounEnd =
    readShortClause('object', clause, start) ??
    PRONOUN_OBJECTS.findEnd(clause, start);
  if (pronounEnd !== null) {
    return pronounEnd;
  }
  const numberIndex = DETERMINERS.findEnd(clause, start) ?? start;
  const hasNumber = NUMBER.test(getWord(clause, numberIndex));
  const modifierStart = hasNumber ? numberIndex + 1 : numberIndex;
  const nounStart = skipModifiers(clause, modifierStart);
  const nounEnd = readNoun(clause, nounStart);
  if (nounEnd === null) {
    return hasNumber ? modifierStart : null;
  }
  const isCompound =
    !hasTag(clause, nounEnd, 'Verb') &&
    DETERMINERS.findEnd(clause, nounEnd) === null;
  const end = (isCompound ? readNoun(clause, nounEnd) : null) ?? nounEnd;
  const {word, spelling, tags} = clause[end - 1];
  const needsDeterminer =
    word === spelling &&
    !tags.has('Plural') &&
    MASS_NOUNS.findStart(clause, end) === null;
  return needsDeterminer && modifierStart === start ? null : end;
}
