import {LINKING_FRAMES} from '@sotto/content/frames';
import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {isStopWord} from '../../text/contentStems';
import {convertToSecondPerson} from '../../text/convertPerson';
import {findGoals} from '../../text/slots/findGoals';
import {markSentenceEnds} from '../../text/slots/markSentenceEnds';
import {joinTokens, joinWords, splitClauses} from '../../text/slots/tokens';
import type {Clause} from '../../text/slots/tokens';
import {sumThemeWeights} from '../../text/sumThemeWeights';
import {scoreKeywords} from '../../text/themeKeywords';
import {fillFrame} from './fillFrames';
import {
  hasFiniteVerb,
  isFragment,
  isQuotable,
  isQuotableText,
  isReportable,
  isRunOn,
  listLeadingParts,
  UNREPORTABLE_WORD,
} from './reportableClauses';

/** In a longer text, a clause that fits no form is seldom a whole thought, and "she" is ambiguous. */
const MAX_SHORT_TEXT_CLAUSE_COUNT = 3;
const MIN_KEYWORD_WEIGHT = 5;
/** In these themes any remark may be a verdict on oneself: "huge thighs". */
const SELF_IMAGE_THEMES: ThemeId[] = [
  'body_image',
  'eating',
  'self_worth',
  'low_mood',
];
const SELF_DESCRIPTION = /^(?:i am|i feel like an?|makes? me an?) /;
const PRONOUN_OPENING = /^(?:he|she|they|his|her|their) /;

const FORMS = LINKING_FRAMES.reportedSpeech.map(({opening, frame}) => ({
  opening: new RegExp(`^${opening}`, 'i'),
  frame,
}));
const FRAGMENT_FORM = {opening: /^/, frame: LINKING_FRAMES.fragment};
const AIM_FORM = {opening: /^(?:to )?/, frame: LINKING_FRAMES.aim};
const AIM_OPENING = new RegExp(
  `^(?:to )?(?:${GRAMMAR.aimOpenings.join('|')})\\b`,
);
const PERSON = [
  ...TOPICS.owned.person,
  ...TOPICS.implied.person,
  ...TOPICS.owned.absentPerson,
].join('|');
/** A conjunction between two whole clauses, which "my friend and I" is not. */
const CLAUSE_JOINT = new RegExp(
  `(?<=\\S+ \\S+ \\S+)(?<!\\b(?:${PERSON})(?= and i )),? (?:and|but|so|because|(?:and|but|so) (?:then|now)) (?=(?:i|it|he|she|they|we|nothing|nobody|that) )`,
  'g',
);
const QUESTION_JOINT =
  /,? (?:and|but|so) (?=(?:why|how) (?:am|is|are|do|does|did|can|cannot|will) )/g;
/** The position of the missing "my" in "wife snores". */
const OMITTED_POSSESSIVE = new RegExp(
  `(?<=^|\\. )(?=(?:${PERSON}) (?:is|was|has|had|got|will|does|keeps|says|said|wants|thinks|snores|left|forgot|took|told|\\w{2,}ed) )`,
  'g',
);
const LEAD_IN = new RegExp(
  `(?<=^|[.,] )(?:(?:${GRAMMAR.leadIns.join('|')}) )+`,
  'g',
);
const SIGN_OFF = /(?<!to) (?:please|thanks|thank you)$/;

/** True for an aim with no "I want to": "trust my serve on break point". */
function isImperative(clause: Clause): boolean {
  const text = joinWords(clause);
  return (
    AIM_OPENING.test(text) ||
    findGoals(clause, 0, [clause]).some(
      ({phrase}) =>
        phrase.includes(' ') && text.startsWith(phrase.toLowerCase()),
    )
  );
}

function reportClause(clause: Clause, clauseIndex: number): ScriptLine[] {
  // "Your wife and you" is not idiomatic.
  const text = joinTokens(clause).replace(
    /(?<=^|\b(?:like|that|think|when|because) )(?:(my (?:\w+ ){1,2})and I |me and (my ))/,
    'I and $1$2',
  );
  const forms = [
    ...(clauseIndex === 0 && isImperative(clause) ? [AIM_FORM] : []),
    // "My exam in accounting" has a subject but says nothing of it.
    ...(/^(?:my|our) /.test(text) && !hasFiniteVerb(clause) ? [] : FORMS),
    ...(isFragment(clause) ? [FRAGMENT_FORM] : []),
  ];
  return forms
    .filter(({opening}) => opening.test(text))
    .map(({opening, frame}) =>
      fillFrame(frame, convertToSecondPerson(text.replace(opening, ''))),
    )
    .filter(line => !isRunOn(line))
    .slice(0, 1);
}

function splitStatements(cleanedText: string): Promise<Clause[]> {
  return splitClauses(
    markSentenceEnds(cleanedText)
      .replace(OMITTED_POSSESSIVE, 'my ')
      .replace(CLAUSE_JOINT, '. ')
      .replace(QUESTION_JOINT, '. ')
      .replace(LEAD_IN, '')
      .replace(SIGN_OFF, ''),
  );
}

/**
 * Says each suitable clause back as reported speech: "You said that your boss…". A short clause
 * that fits no form is quoted.
 */
export async function reportStatements(
  cleanedText: string,
): Promise<ScriptLine[]> {
  const clauses = await splitStatements(cleanedText);
  const isShortText = clauses.length <= MAX_SHORT_TEXT_CLAUSE_COUNT;
  return clauses.flatMap((clause, clauseIndex) => {
    const text = joinWords(clause);
    if (!isShortText && clauseIndex > 0 && PRONOUN_OPENING.test(text)) {
      return [];
    }
    const opensSentence =
      clauseIndex === 0 || cleanedText.includes(`. ${text}`);
    const parts = listLeadingParts(clause);
    const reports = parts
      .filter(part => isReportable(part, clauseIndex))
      .flatMap(part => reportClause(part, clauseIndex));
    const quotations = parts
      .filter(
        part => isShortText && opensSentence && isQuotable(part, clauseIndex),
      )
      .map(part => fillFrame(LINKING_FRAMES.quotation, joinTokens(part)));
    return [...reports, ...quotations].slice(0, 1);
  });
}

/** For a short text of which no clause can be reported alone. */
export async function quoteText(
  cleanedText: string,
  themeId: ThemeId,
): Promise<ScriptLine[]> {
  const clauses = await splitClauses(cleanedText);
  return isQuotableText(clauses.flat()) && !SELF_IMAGE_THEMES.includes(themeId)
    ? [fillFrame(LINKING_FRAMES.quotation, clauses.map(joinTokens).join(', '))]
    : [];
}

/** Cuts `clause` at "I am", since any word after it may be a verdict on the user. */
function removeSelfDescription(clause: Clause): Clause {
  const startIndex = clause.findIndex((_, index) =>
    SELF_DESCRIPTION.test(joinWords(clause.slice(index))),
  );
  return startIndex === -1 ? clause : clause.slice(0, startIndex);
}

/** For text with no clause to report: names the word that says most about the theme. */
export async function reportKeyword(
  cleanedText: string,
  themeId: ThemeId,
): Promise<ScriptLine[]> {
  return (await splitClauses(markSentenceEnds(cleanedText)))
    .flatMap(removeSelfDescription)
    .filter(
      ({word, spelling, tags}) =>
        spelling !== null &&
        !tags.has('Adjective') &&
        !tags.has('PastTense') &&
        !isStopWord(word) &&
        !word.endsWith("'s") &&
        !UNREPORTABLE_WORD.test(word) &&
        scoreKeywords(word, themeId) >= 1 &&
        sumThemeWeights(word, themeId) >= MIN_KEYWORD_WEIGHT,
    )
    .sort(
      (first, second) =>
        sumThemeWeights(second.word, themeId) -
        sumThemeWeights(first.word, themeId),
    )
    .slice(0, 1)
    .map(token => fillFrame(LINKING_FRAMES.keyword, joinTokens([token])));
}
