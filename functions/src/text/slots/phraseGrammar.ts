// Each read function takes the index where a phrase should begin and returns the index after it.
import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import {isStopWord} from '../contentStems';
import {PhraseSet} from './PhraseSet';
import {readShortClause} from './shortClauses';
import {getWord, hasTag, joinWords, NUMBER} from './tokens';
import type {Clause} from './tokens';

const MAX_PHRASE_WORD_COUNT = 10;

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
const PREPOSITIONS = new PhraseSet(GRAMMAR.prepositions);
const ADVERBS = new PhraseSet(GRAMMAR.adverbs);
const FREQUENCY_UNITS = new PhraseSet(GRAMMAR.frequencyUnits);
const PRONOUN_OBJECTS = new PhraseSet(GRAMMAR.pronounObjects);
/** Endings that need no complement. */
const FINAL_PHRASES = new PhraseSet(
  GRAMMAR.standaloneVerbs,
  plain.state,
  plain.quality,
  ['myself'],
);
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

/** "three mornings a week" */
function readFrequency(clause: Clause, start: number): number | null {
  return NUMBER.test(getWord(clause, start))
    ? FREQUENCY_UNITS.findEnd(clause, start + 1)
    : null;
}

/** "I love" after "a job" */
function readRelativeClause(clause: Clause, start: number): number | null {
  const followsIndefinite =
    /\b(?:an?|someone|something|people|friends|work)\b/.test(
      joinWords(clause.slice(Math.max(0, start - 3), start)),
    );
  return followsIndefinite ? readShortClause('relative', clause, start) : null;
}

function readAdjunct(clause: Clause, start: number): number | null {
  const isSecondAdverb =
    getWord(clause, start) === 'and' &&
    getWord(clause, start - 1).endsWith('ly') &&
    getWord(clause, start + 1).endsWith('ly');
  const objectStart = PREPOSITIONS.findEnd(clause, start);
  const objectEnd =
    objectStart === null ? null : readNounPhrase(clause, objectStart);
  return (
    objectEnd ??
    ADVERBS.findEnd(clause, isSecondAdverb ? start + 1 : start) ??
    readFrequency(clause, start) ??
    readRelativeClause(clause, start)
  );
}

/** True for "get my insurer" and "find the courage", which an infinitive completes. */
function isCausative(phrase: Clause): boolean {
  return /^(?:(?:get|getting|help|use) (?:my|our)|\w+ the) /.test(
    joinWords(phrase),
  );
}

/** False when cutting at `end` would leave a fragment, such as "talk" from "talk to him". */
function isCompletePhrase(clause: Clause, start: number, end: number): boolean {
  const phrase = clause.slice(start, end);
  const nextWord = getWord(clause, end);
  const lastWords = phrase.slice(-3).map(({word}) => word);
  if (GRAMMAR.finiteVerbs.includes(nextWord)) {
    // The phrase ends the subject in "trying to find a job is hard".
    return clause[0].word.endsWith('ing');
  }
  if (nextWord === 'to' && isCausative(phrase)) {
    return false;
  }
  if (nextWord === '' || GRAMMAR.clauseBoundaries.includes(nextWord)) {
    // A relative clause follows in "the man I love".
    return !(nextWord === 'i' && lastWords.includes('the'));
  }
  const isSelfContained =
    GRAMMAR.completeVerbs.includes(getWord(clause, end - 1)) ||
    (phrase.length > 1 &&
      FINAL_PHRASES.findStart(phrase, phrase.length) !== null) ||
    (lastWords.length === 3 &&
      !lastWords.includes('the') &&
      !GRAMMAR.genericNouns.includes(lastWords[2]));
  return (
    isSelfContained &&
    (GRAMMAR.phraseBoundaries.includes(nextWord) || nextWord.endsWith('ing'))
  );
}

/** Extends the phrase from `start` to `end` over as many adjuncts as leave it complete. */
export function completePhrase(
  clause: Clause,
  start: number,
  end: number,
): number | null {
  const hasSecondObject =
    getWord(clause, end) === 'and' &&
    GRAMMAR.pairVerbs.includes(getWord(clause, start));
  const adjunctEnd = hasSecondObject
    ? readNounPhrase(clause, end + 1)
    : readAdjunct(clause, end);
  const longerEnd =
    adjunctEnd !== null && adjunctEnd - start <= MAX_PHRASE_WORD_COUNT
      ? completePhrase(clause, start, adjunctEnd)
      : null;
  return longerEnd ?? (isCompletePhrase(clause, start, end) ? end : null);
}
