import {GRAMMAR, TOPICS, WORDS} from '@sotto/content/lexicon';

import type {Slot} from '../extractSlots';
import {
  completePhrase,
  PERSONS,
  PROBLEMS,
  readNounPhrase,
} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject, isNegated} from './polarity';
import {getWord, joinTokens} from './tokens';
import type {Clause} from './tokens';

const DESIRE_MARKERS = new PhraseSet(GRAMMAR.desireMarkers);
const OBSTACLE_MARKERS = new PhraseSet(GRAMMAR.obstacleMarkers);
const GERUND_MARKERS = new PhraseSet(GRAMMAR.gerundMarkers);
const FIRST_VERB_WORDS = new Set(
  [
    ...GRAMMAR.linkingVerbs,
    ...GRAMMAR.standaloneVerbs,
    ...GRAMMAR.objectVerbs,
    ...GRAMMAR.copingVerbs,
  ].map(phrase => phrase.split(' ')[0]),
);
const FILLERS = new PhraseSet(GRAMMAR.fillers);
const LINKING_VERBS = new PhraseSet(GRAMMAR.linkingVerbs);
const FIXED_VERB_PHRASES = new PhraseSet(
  GRAMMAR.standaloneVerbs,
  GRAMMAR.challenges,
);
const CHALLENGE_VERBS = new PhraseSet(GRAMMAR.copingVerbs, GRAMMAR.challenges);
const OBJECT_VERBS = new PhraseSet(GRAMMAR.objectVerbs);
const COPING_VERBS = new PhraseSet(GRAMMAR.copingVerbs);
const GOAL_VERBS = new PhraseSet(GRAMMAR.objectVerbs, GRAMMAR.standaloneVerbs);
const PERSON_VERBS = new PhraseSet(GRAMMAR.personVerbs);
const PERSON_PRONOUNS = new PhraseSet(GRAMMAR.personPronouns);
const DEGREE_WORDS = new PhraseSet(GRAMMAR.degreeWords);
const ADJECTIVES = new PhraseSet(GRAMMAR.adjectives, TOPICS.plain.state);
const MOODS = new PhraseSet(TOPICS.plain.mood);
const ROLES = new PhraseSet(GRAMMAR.roles);
const EXCLUDED_PHRASES = new PhraseSet(GRAMMAR.excludedPhrases, WORDS.insults);

/** "more calm and confident" */
function readAdjectives(clause: Clause, start: number): number | null {
  const end = ADJECTIVES.findEnd(
    clause,
    DEGREE_WORDS.skipEntries(clause, start),
  );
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
    return ROLES.findEnd(clause, roleStart);
  }
  return readAdjectives(clause, verbEnd);
}

/** Only a coping verb may take a problem, and only a verb of care may take a person. */
function acceptsObject(verb: Clause, object: Clause): boolean {
  const isPerson =
    PERSON_PRONOUNS.occursIn(object) ||
    (PERSONS.findStart(object, object.length) !== null &&
      ['my', 'our', 'the'].includes(object[0].word));
  const isProblem = PROBLEMS.occursIn(object);
  const isVague = GRAMMAR.genericNouns.includes(object[object.length - 1].word);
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

function readVerbPhrase(clause: Clause, start: number): Clause | null {
  const ends = [
    FIXED_VERB_PHRASES.findEnd(clause, start),
    readLinkingPhrase(clause, start),
    readTransitivePhrase(OBJECT_VERBS, clause, start),
    readTransitivePhrase(COPING_VERBS, clause, start),
  ]
    .filter(end => end !== null)
    .map(end => completePhrase(clause, start, end) ?? start);
  const phrase = clause.slice(start, Math.max(start, ...ends));
  const isExcluded =
    EXCLUDED_PHRASES.occursIn(phrase) ||
    EXCLUDED_PHRASES.findEnd(clause, start) !== null;
  return phrase.length === 0 || isExcluded ? null : phrase;
}

/** True when the words before `index` present the verb at `verbIndex` as the user's own aim. */
function introducesGoal(
  clause: Clause,
  index: number,
  verbIndex: number,
): boolean {
  if (hasOtherSubject(clause, index)) {
    return false;
  }
  const desireStart = DESIRE_MARKERS.findStart(clause, index);
  if (desireStart !== null) {
    return !isNegated(clause, desireStart);
  }
  // "I cannot relax" implies a goal. "I cannot walk" and "have a test" may only report a fact.
  return (
    (index === 0 || OBSTACLE_MARKERS.findStart(clause, index) !== null) &&
    !isAmbiguousVerb(clause, verbIndex)
  );
}

function isAmbiguousVerb(clause: Clause, index: number): boolean {
  const isOneWord = (GOAL_VERBS.findEnd(clause, index) ?? index) === index + 1;
  return isOneWord && GRAMMAR.ambiguousVerbs.includes(getWord(clause, index));
}

function createSlot(phrase: Clause): Slot {
  const isChallenge =
    PROBLEMS.occursIn(phrase) ||
    (CHALLENGE_VERBS.findEnd(phrase, 0) ?? 0) >
      (GOAL_VERBS.findEnd(phrase, 0) ?? 0);
  return {type: isChallenge ? 'challenge' : 'goal', phrase: joinTokens(phrase)};
}

/** Rewrites "start setting limits" and "trouble falling asleep" in the form "want to" + verb. */
function rewriteGerunds(clause: Clause): Clause {
  return clause.flatMap((token, index) => {
    const stem = token.word.replace(/ing$/, '');
    if (
      stem === token.word ||
      GERUND_MARKERS.findStart(clause, index) === null
    ) {
      return [token];
    }
    const verb = [stem, `${stem}e`, stem.slice(0, -1)].find(form =>
      FIRST_VERB_WORDS.has(form),
    );
    return verb === undefined
      ? [token]
      : ['want', 'to', verb].map(word => ({...token, word, spelling: word}));
  });
}

/** Finds what the user wants to do, as verb phrases that begin with an allowlisted verb. */
export function findGoals(originalClause: Clause): Slot[] {
  const clause = rewriteGerunds(originalClause);
  const slots: Slot[] = [];
  let conjunctIndex: number | null = null;
  for (let index = 0; index < clause.length; index++) {
    const verbIndex = FILLERS.skipEntries(clause, index);
    const phrase: Clause | null =
      index === conjunctIndex || introducesGoal(clause, index, verbIndex)
        ? readVerbPhrase(clause, verbIndex)
        : null;
    if (phrase !== null) {
      slots.push(createSlot(phrase));
      index = verbIndex + phrase.length;
      conjunctIndex = getWord(clause, index) === 'and' ? index + 1 : null;
    }
  }
  return slots;
}
