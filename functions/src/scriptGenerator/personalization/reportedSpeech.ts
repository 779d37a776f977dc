import {LINKING_FRAMES} from '@sotto/content/frames';
import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {isStopWord} from '../../text/contentStems';
import {convertToSecondPerson} from '../../text/convertPerson';
import {markSentenceEnds} from '../../text/slots/markSentenceEnds';
import {joinTokens, splitClauses} from '../../text/slots/tokens';
import type {Clause} from '../../text/slots/tokens';
import {scoreKeywords} from '../../text/themeKeywords';
import {fillFrame} from './fillFrames';
import {
  hasFiniteVerb,
  isFragment,
  isReportable,
  isRunOn,
  UNREPORTABLE_WORD,
} from './reportableClauses';

const FORMS = LINKING_FRAMES.reportedSpeech.map(({opening, frame}) => ({
  opening: new RegExp(`^${opening}`, 'i'),
  frame,
}));
const FRAGMENT_FORM = {opening: /^/, frame: LINKING_FRAMES.fragment};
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
const LEAD_IN = new RegExp(
  `(?<=^|[.,] )(?:(?:${GRAMMAR.leadIns.join('|')}) )+`,
  'g',
);
const SIGN_OFF = /(?<!to) (?:please|thanks|thank you)$/;

function reportClause(clause: Clause): ScriptLine[] {
  // "Your wife and you" is not idiomatic.
  const text = joinTokens(clause).replace(
    /(?<=^|\b(?:like|that|think|when|because) )(?:(my (?:\w+ ){1,2})and I |me and (my ))/,
    'I and $1$2',
  );
  const forms = [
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

/** Says each suitable clause back as reported speech: "You said that your boss…". */
export async function reportStatements(
  cleanedText: string,
): Promise<ScriptLine[]> {
  const clauses = await splitClauses(
    markSentenceEnds(cleanedText)
      .replace(CLAUSE_JOINT, '. ')
      .replace(LEAD_IN, '')
      .replace(SIGN_OFF, ''),
  );
  return clauses.filter(isReportable).flatMap(reportClause);
}

/** For text with no clause to report: names its longest strong keyword of the theme. */
export async function reportKeyword(
  cleanedText: string,
  themeId: ThemeId,
): Promise<ScriptLine[]> {
  return (await splitClauses(markSentenceEnds(cleanedText)))
    .flat()
    .filter(
      ({word, spelling}) =>
        spelling !== null &&
        !isStopWord(word) &&
        !word.endsWith("'s") &&
        !UNREPORTABLE_WORD.test(word) &&
        scoreKeywords(word, themeId) >= 1,
    )
    .sort((first, second) => second.word.length - first.word.length)
    .slice(0, 1)
    .map(token => fillFrame(LINKING_FRAMES.keyword, joinTokens([token])));
}
