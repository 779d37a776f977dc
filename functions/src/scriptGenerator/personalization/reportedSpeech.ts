import {LINKING_FRAMES} from '@sotto/content/frames';
import {GRAMMAR, WORDS} from '@sotto/content/lexicon';
import type {ScriptLine} from '@sotto/domain/scripts';
import type {ThemeId} from '@sotto/domain/themes';

import {isStopWord, listContentStems} from '../../text/contentStems';
import {convertToSecondPerson} from '../../text/convertPerson';
import {joinTokens, splitClauses} from '../../text/slots/tokens';
import type {Clause} from '../../text/slots/tokens';
import {scoreKeywords} from '../../text/themeKeywords';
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
  // "Your wife and you" is not idiomatic.
  '^my \\w+ and i',
  // An opening "idk" expands to a clause of its own.
  '^i do not know i',
]);

function isReportable(clause: Clause, clauseIndex: number): boolean {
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
    // A later clause such as "I want to mend it" may depend on the one before.
    listContentStems(text).length > (clauseIndex === 0 ? 0 : 1) &&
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

/** For text with no clause to report: names its longest word from the theme's vocabulary. */
export async function reportKeyword(
  cleanedText: string,
  themeId: ThemeId,
): Promise<ScriptLine | null> {
  const tokens = (await splitClauses(cleanedText))
    .flat()
    .filter(
      ({word, spelling}) =>
        spelling !== null &&
        !isStopWord(word) &&
        !UNREPORTABLE_WORD.test(word) &&
        scoreKeywords(word, themeId) > 0,
    )
    .sort((first, second) => second.word.length - first.word.length);
  return tokens.length === 0
    ? null
    : fillFrame(LINKING_FRAMES.keyword, joinTokens(tokens.slice(0, 1)));
}
