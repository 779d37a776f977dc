import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import {isStopWord} from '../contentStems';
import {isPositiveText} from '../isPositiveText';
import {compilePatterns} from '../words';
import {PERSONS, PROBLEMS} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {isExcludedPhrase} from './readVerbPhrase';
import {getWord, joinWords} from './tokens';
import type {Clause} from './tokens';

const {verbs, boundaries, exclusions, linkingComplements, habitExclusions} =
  GRAMMAR.unparsedAims;

const WORD_COUNT_LIMITS = {min: 2, max: 9};

/** The first word of each allowlisted verb phrase. */
export const AIM_VERBS = new Set([
  ...verbs,
  ...[
    ...GRAMMAR.linkingVerbs,
    ...GRAMMAR.standaloneVerbs,
    ...GRAMMAR.objectVerbs,
    ...GRAMMAR.copingVerbs,
  ].map(phrase => phrase.split(' ')[0]),
]);
const BOUNDARIES = new PhraseSet(boundaries);
const FINAL_WORDS = new PhraseSet(GRAMMAR.finalWords);
const LINKING_VERBS = new PhraseSet(GRAMMAR.linkingVerbs);
const DEGREE_WORDS = new PhraseSet(GRAMMAR.degreeWords);
const LINKING_COMPLEMENTS = new PhraseSet(
  linkingComplements,
  GRAMMAR.adjectives,
  TOPICS.plain.state,
);
const COPING_VERBS = new PhraseSet(GRAMMAR.copingVerbs);
const PERSON_VERBS = new PhraseSet(GRAMMAR.personVerbs);
const EXCLUDED_WORDING = compilePatterns([...exclusions, ...WORDS.judgments]);
const EXCLUDED_HABIT = compilePatterns(habitExclusions);

/** The words from `start` to the next conjunction, if they are short, complete and harmless. */
function readWords(clause: Clause, start: number): Clause | null {
  const boundaryIndex = clause.findIndex(
    (_, index) => index > start && BOUNDARIES.findEnd(clause, index) !== null,
  );
  const phrase = clause.slice(
    start,
    boundaryIndex === -1 ? undefined : boundaryIndex,
  );
  const hasProperEnd =
    !isStopWord(getWord(phrase, phrase.length - 1)) ||
    FINAL_WORDS.findStart(phrase, phrase.length) !== null;
  const isUsable =
    hasProperEnd &&
    phrase.length <= WORD_COUNT_LIMITS.max &&
    phrase.every(({spelling}) => spelling !== null) &&
    !EXCLUDED_WORDING.test(joinWords(phrase)) &&
    !isExcludedPhrase(clause, start, phrase);
  return isUsable ? phrase : null;
}

/** The words between the verb and the first preposition. */
function getDirectObject(phrase: Clause): Clause {
  const prepositionIndex = phrase.findIndex(
    ({word}, index) => index > 1 && GRAMMAR.prepositions.includes(word),
  );
  return phrase.slice(
    1,
    prepositionIndex === -1 ? undefined : prepositionIndex,
  );
}

/** Only a coping verb may take a problem, and only a verb of care may take a person. */
function hasHarmlessObject(phrase: Clause): boolean {
  const object = getDirectObject(phrase);
  return (
    (!PERSONS.occursIn(object) || PERSON_VERBS.findEnd(phrase, 0) !== null) &&
    ((!PROBLEMS.occursIn(object) && isPositiveText(joinWords(object))) ||
      COPING_VERBS.findEnd(phrase, 0) !== null)
  );
}

/** "Be" is as welcome as the word that follows it: "be calm", but not "be heartless". */
function hasWelcomeComplement(phrase: Clause): boolean {
  const verbEnd = LINKING_VERBS.findEnd(phrase, 0);
  return (
    verbEnd === null ||
    LINKING_COMPLEMENTS.findEnd(
      phrase,
      DEGREE_WORDS.skipEntries(phrase, verbEnd),
    ) !== null
  );
}

/** In "be brave enough to jump", the aim is the infinitive. */
function hasUnlistedInfinitive(phrase: Clause): boolean {
  return phrase.some(
    ({word, tags}, index) =>
      getWord(phrase, index - 1) === 'to' &&
      tags.has('Infinitive') &&
      !AIM_VERBS.has(word),
  );
}

/** An allowlisted verb with whatever follows it, for an aim that the phrase grammar cannot parse. */
export function readUnparsedGoal(clause: Clause, start: number): Clause | null {
  const phrase = AIM_VERBS.has(getWord(clause, start))
    ? readWords(clause, start)
    : null;
  return phrase !== null &&
    phrase.length >= WORD_COUNT_LIMITS.min &&
    hasHarmlessObject(phrase) &&
    hasWelcomeComplement(phrase) &&
    !hasUnlistedInfinitive(phrase)
    ? phrase
    : null;
}

/** A gerund with whatever follows it, unless it is something that nobody should stop. */
export function readUnparsedHabit(
  clause: Clause,
  start: number,
): Clause | null {
  const phrase = /[aeiouy]\w*(?<!th)ing$/.test(getWord(clause, start))
    ? readWords(clause, start)
    : null;
  return phrase === null || EXCLUDED_HABIT.test(joinWords(phrase))
    ? null
    : phrase;
}
