import {ANSWER_LEXICON, REFLECTION_LEXICON} from '@sotto/content/guide';

import {isStopWord} from '../../../text/contentStems';
import {
  type Clause,
  getWord,
  hasTag,
  joinTokens,
} from '../../../text/slots/tokens';
import {capitalizeText, compilePatterns} from '../../../text/words';
import type {Origin} from '../state';
import {hasSelfJudgment} from './findFeelings';
import {WISH} from './findGoal';
import {compileOpenings} from './patterns';
import {
  formatInSecondPerson,
  formatQuote,
  getClauseText,
  isConvertible,
  isQuotable,
  sliceAfter,
} from './clauses';

/** Anything shorter sounds like an echo. */
const MIN_MIRROR_WORD_COUNT = 4;
const MAX_ECHO_WORD_COUNT = 3;
const MIN_STATEMENT_WORD_COUNT = 3;

const TIME_OPENING = compileOpenings(REFLECTION_LEXICON.timeOpenings);
const SUBJECT = compileOpenings(REFLECTION_LEXICON.subjects);
const ADVERB = compileOpenings(REFLECTION_LEXICON.adverbs);
const AUXILIARY = compileOpenings(REFLECTION_LEXICON.auxiliaries);
const UNREPEATABLE = compilePatterns([
  ...REFLECTION_LEXICON.unrepeatable,
  ...ANSWER_LEXICON.cues.belief,
]);
const BELIEF_OPENING = compileOpenings(REFLECTION_LEXICON.beliefOpenings);
const BELIEF_SUBJECT = compileOpenings(REFLECTION_LEXICON.beliefSubjects);
const BELIEF_CUE = compilePatterns(ANSWER_LEXICON.cues.belief);
const ORIGIN_CUE = compilePatterns(ANSWER_LEXICON.cues.origin);
const INABILITY = new RegExp(REFLECTION_LEXICON.inability.pattern);

/** A subject and a finite verb, after an optional phrase of time. */
function isStatement(clause: Clause): boolean {
  const mainClause = sliceAfter(clause, TIME_OPENING) ?? clause;
  const afterSubject = sliceAfter(mainClause, SUBJECT) ?? [];
  const predicate = sliceAfter(afterSubject, ADVERB) ?? afterSubject;
  const isPluralForm = ['i', 'we', 'they'].includes(getWord(mainClause, 0));
  const hasFiniteVerb =
    AUXILIARY.test(getClauseText(predicate)) ||
    hasTag(predicate, 0, 'PastTense') ||
    (hasTag(predicate, 0, 'PresentTense') &&
      !hasTag(predicate, 0, 'Gerund') &&
      hasTag(predicate, 0, 'Infinitive') === isPluralForm);
  return (
    mainClause.length >= MIN_STATEMENT_WORD_COUNT &&
    hasFiniteVerb &&
    isConvertible(mainClause)
  );
}

function isRepeatable(clause: Clause): boolean {
  return (
    clause.length >= MIN_MIRROR_WORD_COUNT &&
    isStatement(clause) &&
    !UNREPEATABLE.test(getClauseText(clause))
  );
}

/** A terse answer such as "my boss", in the second person. */
export function findEcho(clauses: Clause[]): string | null {
  const [clause = []] = clauses;
  const isNounPhrase =
    hasTag(clause, clause.length - 1, 'Noun') &&
    !clause.some(({tags}) => tags.has('Verb')) &&
    !isStopWord(getWord(clause, clause.length - 1));
  const isSafe =
    isConvertible(clause) && !UNREPEATABLE.test(getClauseText(clause));
  return clauses.length === 1 &&
    clause.length <= MAX_ECHO_WORD_COUNT &&
    getWord(clause, 0) !== 'i' &&
    isNounPhrase &&
    isSafe
    ? formatInSecondPerson(joinTokens(clause))
    : null;
}

/**
 * One fact from the message, in the second person. Saying a clause back implies agreement, so
 * a judgment, a prediction or a guess at someone's mind is never chosen.
 */
export function findMirror(clauses: Clause[]): string | null {
  // A later clause often depends on an earlier one for its meaning.
  const clause =
    clauses.find(
      candidate =>
        (sliceAfter(candidate, TIME_OPENING) ?? candidate).length >=
        MIN_STATEMENT_WORD_COUNT,
    ) ?? [];
  const conjunctionIndex = clause.findIndex(
    ({word}, index) => word === 'and' && index >= MIN_MIRROR_WORD_COUNT,
  );
  const statement = [
    clause,
    clause.slice(0, Math.max(0, conjunctionIndex)),
  ].find(isRepeatable);
  return statement
    ? formatInSecondPerson(
        joinTokens(statement).replace(
          INABILITY,
          REFLECTION_LEXICON.inability.replacement,
        ),
      )
    : null;
}

/** In a message of several clauses, only a clause with a cue is known to be the belief. */
export function findBeliefQuote(clauses: Clause[]): string | null {
  const clause =
    clauses.length === 1
      ? clauses[0]
      : clauses.find(candidate => BELIEF_CUE.test(getClauseText(candidate)));
  if (clause === undefined) {
    return null;
  }
  const belief = sliceAfter(clause, BELIEF_OPENING) ?? clause;
  const isCutCondition = clauses.length > 1 && getWord(belief, 0) === 'if';
  const isComplete =
    belief.length >= MIN_STATEMENT_WORD_COUNT &&
    BELIEF_SUBJECT.test(getClauseText(belief)) &&
    !isCutCondition;
  return isComplete && isQuotable(belief)
    ? capitalizeText(formatQuote(belief))
    : null;
}

function findPeriod(text: string): string | null {
  for (const {pattern, phrase} of ANSWER_LEXICON.periods) {
    const match = compilePatterns([pattern]).exec(text);
    if (match !== null) {
      return phrase.replace('$1', match[1]);
    }
  }
  return null;
}

/** Clauses before the first cue are about something else, such as the issue. */
export function findOrigin(clauses: Clause[]): Origin {
  const cueIndex = clauses.findIndex(clause =>
    ORIGIN_CUE.test(getClauseText(clause)),
  );
  const originClauses = clauses.slice(Math.max(0, cueIndex));
  const candidates = originClauses.filter(
    clause => isQuotable(clause) && !hasSelfJudgment(getClauseText(clause)),
  );
  const quoted = candidates.find(isStatement) ?? candidates.at(0);
  return {
    quote: quoted ? capitalizeText(formatQuote(quoted)) : null,
    period: findPeriod(originClauses.map(getClauseText).join('. ')),
  };
}

/** A phrase such as "my interview", as opposed to a sentence. */
export function findSubject([clause = []]: Clause[]): string | null {
  const hasVerb = clause.some(
    ({word, tags}) =>
      word === 'i' || tags.has('Copula') || tags.has('PastTense'),
  );
  return isQuotable(clause) && !hasVerb ? formatQuote(clause) : null;
}

/** The first clause that can stand in a session's intention. */
export function findIssueStatement(clauses: Clause[]): string | null {
  const clause = clauses.find(
    candidate =>
      isStatement(candidate) &&
      !hasSelfJudgment(getClauseText(candidate)) &&
      !WISH.test(getClauseText(candidate)),
  );
  return clause ? `${capitalizeText(formatQuote(clause))}.` : null;
}
