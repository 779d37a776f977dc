import {LINKING_FRAMES} from '@sotto/content/frames';
import {GRAMMAR, WORDS} from '@sotto/content/lexicon';
import type {ScriptLine} from '@sotto/domain/scripts';

import {isStopWord} from '../../text/contentStems';
import {convertToSecondPerson} from '../../text/convertPerson';
import {joinTokens, splitClauses} from '../../text/slots/tokens';
import type {Clause} from '../../text/slots/tokens';
import {compilePatterns} from '../../text/words';
import {fillFrame} from './fillFrames';

const WORD_COUNT_LIMITS = {min: 4, max: 18};

const CLAUSE_JOINT =
  /(?<=\S+ \S+ \S+),? (?:and|but|so|because|and then|and now) (?=i |it |he |she |they )/g;
/** A verdict on oneself is never said back, and "you" would change its referent. */
const UNREPORTABLE_WORD = compilePatterns([
  ...WORDS.insults,
  ...WORDS.judgments,
  'your?',
]);

function isReportable(clause: Clause): boolean {
  const text = clause.map(({word}) => word).join(' ');
  const isRunOn = clause.some(
    ({word}, index) =>
      word === 'i' &&
      index > 2 &&
      !GRAMMAR.subordinators.includes(clause[index - 1].word),
  );
  const lastWord = clause[clause.length - 1].word;
  return (
    clause.length >= WORD_COUNT_LIMITS.min &&
    clause.length <= WORD_COUNT_LIMITS.max &&
    clause.every(({spelling}) => spelling !== null) &&
    clause.some(({tags}) => tags.has('Verb') && !tags.has('Gerund')) &&
    (!isStopWord(lastWord) || GRAMMAR.finalWords.includes(lastWord)) &&
    !isRunOn &&
    !UNREPORTABLE_WORD.test(text)
  );
}

function reportClause(clause: Clause): ScriptLine[] {
  const text = joinTokens(clause);
  const form = LINKING_FRAMES.reportedSpeech.find(({opening}) =>
    text.toLowerCase().startsWith(opening),
  );
  if (form === undefined) {
    return [];
  }
  const phrase = convertToSecondPerson(text.slice(form.opening.length));
  return [fillFrame(form.frame, phrase)];
}

/** Says the first suitable clause back as reported speech: "You said that your boss…". */
export async function reportStatement(
  cleanedText: string,
): Promise<ScriptLine | null> {
  const clauses = await splitClauses(cleanedText.replace(CLAUSE_JOINT, '. '));
  return clauses.filter(isReportable).flatMap(reportClause).at(0) ?? null;
}
