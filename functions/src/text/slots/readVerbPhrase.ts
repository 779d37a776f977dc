import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import {isStopWord} from '../contentStems';
import {isAffirmingSentence} from '../isPositiveText';
import {compilePatterns} from '../words';
import {completePhrase} from './completePhrase';
import {PERSONS, PROBLEMS, readNounPhrase} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {readShortClause} from './shortClauses';
import {getWord, hasTag, joinWords, NUMBER} from './tokens';
import type {Clause} from './tokens';

const LINKING_VERBS = new PhraseSet(GRAMMAR.linkingVerbs);
const FIXED_VERB_PHRASES = new PhraseSet(
  GRAMMAR.standaloneVerbs,
  GRAMMAR.challenges,
);
const OBJECT_VERBS = new PhraseSet(GRAMMAR.objectVerbs);
const COPING_VERBS = new PhraseSet(GRAMMAR.copingVerbs);
const PERSON_VERBS = new PhraseSet(GRAMMAR.personVerbs);
const PERSON_PRONOUNS = new PhraseSet(GRAMMAR.personPronouns);
const DEGREE_WORDS = new PhraseSet(GRAMMAR.degreeWords);
const ADJECTIVES = new PhraseSet(GRAMMAR.adjectives, TOPICS.plain.state);
const MOODS = new PhraseSet(TOPICS.plain.mood);
const ROLES = new PhraseSet(GRAMMAR.roles);
const EXCLUDED_PHRASES = new PhraseSet(GRAMMAR.excludedPhrases, WORDS.insults);
/** Makes a goal harmful even from outside its phrase: "feel powerful when I yell". */
const EXCLUDED_WORDING = compilePatterns(GRAMMAR.excludedWording);

/** An unlisted adjective needs "more" before it, which shows that the user finds it desirable. */
function readAdjective(clause: Clause, index: number): number | null {
  const isDesired =
    getWord(clause, index - 1) === 'more' &&
    hasTag(clause, index, 'Adjective') &&
    clause[index].spelling !== null &&
    !isStopWord(clause[index].word);
  return ADJECTIVES.findEnd(clause, index) ?? (isDesired ? index + 1 : null);
}

/** "more calm and confident" */
function readAdjectives(clause: Clause, start: number): number | null {
  const end = readAdjective(clause, DEGREE_WORDS.skipEntries(clause, start));
  return end !== null && getWord(clause, end) === 'and'
    ? (readAdjectives(clause, end + 1) ?? end)
    : end;
}

/** "feel calm", "feel less anxious", "be a more patient parent" */
function readLinkingPhrase(clause: Clause, start: number): number | null {
  const verbEnd = LINKING_VERBS.findEnd(clause, start);
  if (verbEnd === null) {
    return null;
  }
  const nextWord = getWord(clause, verbEnd);
  if (nextWord === 'less') {
    return MOODS.findEnd(clause, verbEnd + 1);
  }
  if (nextWord === 'a' || nextWord === 'an') {
    const roleStart = readAdjectives(clause, verbEnd + 1) ?? verbEnd + 1;
    return getWord(clause, verbEnd + 1) === 'better'
      ? (readNounPhrase(clause, verbEnd) ?? ROLES.findEnd(clause, roleStart))
      : ROLES.findEnd(clause, roleStart);
  }
  return readAdjectives(clause, verbEnd);
}

/** Only a coping verb may take a problem, and only a verb of care may take a person. */
function acceptsObject(verb: Clause, object: Clause): boolean {
  const isPerson =
    PERSON_PRONOUNS.occursIn(object) ||
    (PERSONS.findStart(object, object.length) !== null &&
      (COPING_VERBS.has(verb) ||
        ['my', 'our', 'the'].includes(object[0].word)));
  const isProblem = PROBLEMS.occursIn(object);
  const isVague =
    !NUMBER.test(object[0].word) &&
    GRAMMAR.genericNouns.includes(object[object.length - 1].word);
  return (
    (!isPerson || PERSON_VERBS.has(verb)) &&
    (isProblem ? COPING_VERBS.has(verb) : !isVague)
  );
}

function readTransitivePhrase(
  verbs: PhraseSet,
  clause: Clause,
  start: number,
): number | null {
  const verbEnd = verbs.findEnd(clause, start);
  const end = verbEnd === null ? null : readNounPhrase(clause, verbEnd);
  if (verbEnd === null || end === null) {
    return null;
  }
  const verb = clause.slice(start, verbEnd);
  return acceptsObject(verb, clause.slice(verbEnd, end)) ? end : null;
}

/** An infinitive inside an open phrase must itself be a goal: "be brave enough to speak up". */
function hasUnlistedInfinitive(phrase: Clause): boolean {
  return phrase.some(
    ({word}, index) =>
      word === 'to' &&
      index + 1 < phrase.length &&
      readVerbPhrase(phrase, index + 1) === null,
  );
}

/** A short, plainly welcome phrase whose grammar is not parsed: "take better care of myself". */
function readOpenPhrase(clause: Clause, start: number): number {
  const phrase = clause.slice(
    start,
    readShortClause('goal', clause, start) ?? start,
  );
  const isWelcome =
    phrase.length > 0 &&
    isAffirmingSentence(joinWords(phrase)) &&
    !PROBLEMS.occursIn(phrase) &&
    !hasUnlistedInfinitive(phrase);
  return isWelcome ? start + phrase.length : start;
}

/** `phrase` begins at `start`. */
export function isExcludedPhrase(
  clause: Clause,
  start: number,
  phrase: Clause,
): boolean {
  return (
    EXCLUDED_WORDING.test(joinWords(clause.slice(start))) ||
    EXCLUDED_PHRASES.occursIn(phrase) ||
    EXCLUDED_PHRASES.findEnd(clause, start) !== null
  );
}

/** The longest complete phrase at `start` that begins with an allowlisted verb. */
export function readVerbPhrase(clause: Clause, start: number): Clause | null {
  const ends = [
    FIXED_VERB_PHRASES.findEnd(clause, start),
    readLinkingPhrase(clause, start),
    readTransitivePhrase(OBJECT_VERBS, clause, start),
    readTransitivePhrase(COPING_VERBS, clause, start),
  ]
    .filter(end => end !== null)
    .map(end => completePhrase(clause, start, end) ?? start);
  const phrase = clause.slice(
    start,
    Math.max(readOpenPhrase(clause, start), ...ends),
  );
  return phrase.length === 0 || isExcludedPhrase(clause, start, phrase)
    ? null
    : phrase;
}
