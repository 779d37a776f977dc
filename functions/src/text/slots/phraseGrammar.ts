// Each read function takes the index where a phrase should begin and returns the index after it.
import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import {isStopWord} from '../contentStems';
import {PhraseSet} from './PhraseSet';
import {getWord, hasTag, NUMBER} from './tokens';
import type {Clause} from './tokens';

const MAX_PHRASE_WORD_COUNT = 9;

const {owned, implied, plain} = TOPICS;

export const MODIFIERS = new PhraseSet(GRAMMAR.modifiers);
export const PERSONS = new PhraseSet(
  owned.person,
  owned.absentPerson,
  implied.person,
  TOPICS.pets,
);
export const PROBLEMS = new PhraseSet(
  WORDS.problems,
  plain.feeling,
  plain.mood,
  plain.habit,
  plain.temptation,
);

const DETERMINERS = new PhraseSet(GRAMMAR.determiners);
const PREPOSITIONS = new PhraseSet(GRAMMAR.prepositions);
const ADVERBS = new PhraseSet(GRAMMAR.adverbs);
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
const COUNT_NOUNS = new PhraseSet(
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

/** A pronoun, an amount, or: determiner? number? modifier* noun noun? */
export function readNounPhrase(clause: Clause, start: number): number | null {
  const pronounEnd = PRONOUN_OBJECTS.findEnd(clause, start);
  if (pronounEnd !== null) {
    return pronounEnd;
  }
  const numberIndex = DETERMINERS.findEnd(clause, start) ?? start;
  const hasNumber = NUMBER.test(getWord(clause, numberIndex));
  const modifierStart = hasNumber ? numberIndex + 1 : numberIndex;
  const nounStart = MODIFIERS.skipEntries(clause, modifierStart);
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

function readAdjunct(clause: Clause, start: number): number | null {
  const objectStart = PREPOSITIONS.findEnd(clause, start);
  const objectEnd =
    objectStart === null ? null : readNounPhrase(clause, objectStart);
  return objectEnd ?? ADVERBS.findEnd(clause, start);
}

/** Extends the phrase from `phraseStart` to `end` over adverbs and prepositional phrases. */
export function readAdjuncts(
  clause: Clause,
  phraseStart: number,
  end: number,
): number {
  const nextEnd = readAdjunct(clause, end);
  return nextEnd === null || nextEnd - phraseStart > MAX_PHRASE_WORD_COUNT
    ? end
    : readAdjuncts(clause, phraseStart, nextEnd);
}

/** False when cutting at `end` would leave a fragment, such as "talk" from "talk to him". */
export function isCompletePhrase(
  clause: Clause,
  start: number,
  end: number,
): boolean {
  const nextWord = getWord(clause, end);
  if (nextWord === '' || GRAMMAR.clauseBoundaries.includes(nextWord)) {
    return true;
  }
  const lastWords = clause
    .slice(start, end)
    .map(({word}) => word)
    .slice(-3);
  return (
    GRAMMAR.phraseBoundaries.includes(nextWord) &&
    lastWords.length === 3 &&
    !lastWords.includes('the') &&
    !GRAMMAR.genericNouns.includes(lastWords[2])
  );
}
