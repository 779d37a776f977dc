import {GRAMMAR} from '@sotto/content/lexicon';

import {isStopWord} from '../contentStems';
import type {Slot} from '../extractSlots';
import {isPositiveText} from '../isPositiveText';
import {PROBLEMS} from './phraseGrammar';
import {PhraseSet} from './PhraseSet';
import {hasOtherSubject, isNegated} from './polarity';
import {AIM_VERBS, readUnparsedGoal} from './readUnparsedAim';
import {readVerbPhrase} from './readVerbPhrase';
import {getWord, joinTokens, joinWords} from './tokens';
import type {Clause} from './tokens';

const DESIRE_MARKERS = new PhraseSet(GRAMMAR.desireMarkers);
const OBSTACLE_MARKERS = new PhraseSet(GRAMMAR.obstacleMarkers);
const GERUND_MARKERS = new PhraseSet(GRAMMAR.gerundMarkers);
const CHALLENGE_VERBS = new PhraseSet(GRAMMAR.copingVerbs, GRAMMAR.challenges);
const GOAL_VERBS = new PhraseSet(GRAMMAR.objectVerbs, GRAMMAR.standaloneVerbs);
/** What follows is wanted in place of the habit: "I want to stop worrying and". */
const STOP_AND =
  /(?:^|(?:want to|like to|need to|how to|help me|do i|can i) )(?:stop|quit) (?:(?!i )\S+ )+and$/;
/** For a verb that is too bare for a frame: "I am finding out how to sleep". */
const GOAL_COMPLETIONS = new Map(Object.entries(GRAMMAR.goalCompletions));
const INCOMPLETE_GOAL = new RegExp(
  `^(?:${GRAMMAR.incompleteGoals.join('|')})$`,
);
const FILLERS = new PhraseSet(GRAMMAR.fillers);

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
    const isDoubted = ['if', 'whether', 'sure'].includes(
      getWord(clause, desireStart - 2),
    );
    return !isDoubted && !isNegated(clause, desireStart);
  }
  if (getWord(clause, index - 1) === 'and') {
    return STOP_AND.test(joinWords(clause.slice(0, index)));
  }
  // "I cannot relax" implies a goal. "I cannot walk" and "have a test" may only report a fact.
  return OBSTACLE_MARKERS.findStart(clause, index) === null
    ? index === 0 &&
        (!isAmbiguousVerb(clause, verbIndex) || isCommand(clause, verbIndex))
    : !isAmbiguousVerb(clause, verbIndex);
}

/** "Take my time" has an object and no second verb, unlike "date night is over". */
function isCommand(clause: Clause, verbIndex: number): boolean {
  return (
    !GRAMMAR.reportingVerbs.includes(getWord(clause, verbIndex)) &&
    isStopWord(getWord(clause, verbIndex + 1)) &&
    clause.every(({word}) => !GRAMMAR.finiteVerbs.includes(word))
  );
}

function isAmbiguousVerb(clause: Clause, index: number): boolean {
  const isOneWord = (GOAL_VERBS.findEnd(clause, index) ?? index) === index + 1;
  return isOneWord && GRAMMAR.ambiguousVerbs.includes(getWord(clause, index));
}

function createSlot(phrase: Clause): Slot {
  const isChallenge =
    (PROBLEMS.occursIn(phrase) && !GOAL_VERBS.has(phrase)) ||
    (CHALLENGE_VERBS.findEnd(phrase, 0) ?? 0) >
      (GOAL_VERBS.findEnd(phrase, 0) ?? 0);
  const text = joinTokens(phrase);
  return {
    type: isChallenge ? 'challenge' : 'goal',
    phrase: GOAL_COMPLETIONS.get(text) ?? text,
  };
}

function createUnparsedSlot(phrase: Clause): Slot {
  const slot = createSlot(phrase);
  const type = isPositiveText(slot.phrase) ? slot.type : 'challenge';
  return {...slot, type, isUnlisted: true};
}

/** The goal "stay positive" within the challenge "stay positive through my illness". */
function findPositivePart(phrase: Clause): Slot[] {
  const cutIndex = phrase.findLastIndex(({word}) =>
    GRAMMAR.prepositions.includes(word),
  );
  if (cutIndex < 2 || !PROBLEMS.occursIn(phrase)) {
    return [];
  }
  const part = readVerbPhrase(phrase.slice(0, cutIndex), 0);
  return (part === null ? [] : [createSlot(part)]).filter(
    ({type}) => type === 'goal',
  );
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
      AIM_VERBS.has(form),
    );
    return verb === undefined
      ? [token]
      : ['want', 'to', verb].map(word => ({...token, word, spelling: word}));
  });
}

/** A verb that opens a clause is no goal after a report: "I work, run the house and coach". */
function followsReport(earlierClauses: readonly Clause[]): boolean {
  const report = earlierClauses.findLast(clause => getWord(clause, 0) === 'i');
  return report !== undefined && !DESIRE_MARKERS.occursIn(report);
}

/** Finds what the user wants to do, as verb phrases that begin with an allowlisted verb. */
export function findGoals(
  originalClause: Clause,
  clauseIndex: number,
  clauses: readonly Clause[],
): Slot[] {
  const clause = rewriteGerunds(originalClause);
  const slots: Slot[] = [];
  let conjunctIndex: number | null = null;
  const firstIndex = followsReport(clauses.slice(0, clauseIndex)) ? 1 : 0;
  for (let index = firstIndex; index < clause.length; index++) {
    const verbIndex = FILLERS.skipEntries(clause, index);
    if (index !== conjunctIndex && !introducesGoal(clause, index, verbIndex)) {
      continue;
    }
    const parsedPhrase = readVerbPhrase(clause, verbIndex);
    // "I cannot stand my job" and a later clause's first word are too weak a sign of a wish.
    const isExplicit =
      DESIRE_MARKERS.findStart(clause, index) !== null ||
      (index === 0 && clauses.length === 1);
    const phrase =
      parsedPhrase ?? (isExplicit ? readUnparsedGoal(clause, verbIndex) : null);
    if (phrase !== null) {
      slots.push(
        parsedPhrase ? createSlot(phrase) : createUnparsedSlot(phrase),
        ...findPositivePart(phrase),
      );
      index = verbIndex + phrase.length;
      conjunctIndex = getWord(clause, index) === 'and' ? index + 1 : null;
    }
  }
  return slots.filter(({phrase}) => !INCOMPLETE_GOAL.test(phrase));
}
