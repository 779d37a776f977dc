import {REFLECTION_LEXICON} from '@sotto/content/guide';

import {type Clause, splitClauses, joinWords} from '../../../text/slots/tokens';
import {removeFillers} from './messageParts';
import {compileOpenings} from './patterns';

/** The spelling of a token that precedes a comma ends in that comma. */
export type Sentence = Clause;

/** Tagging is the slow step, and a long message makes its point early. */
const MAX_SENTENCE_COUNT = 4;

const SUBORDINATE_OPENING = compileOpenings([
  ...REFLECTION_LEXICON.timeOpenings,
  '(?:that )?(?:if|when|whenever|every time|since|as soon as|unless)',
]);
const COMMA_SPLICE = /, (?=(?:i|he|she|they|we|it) )/;
const NAME = /(?<=[a-z,] )(?:[A-Z][a-z]+|[A-Z][A-Z\d](?= [a-z]|[.,]|$))\b/g;
const IMPLIED_SUBJECTS = Object.entries(REFLECTION_LEXICON.impliedSubjects).map(
  ([words, patterns]) => ({words, opening: compileOpenings(patterns)}),
);

/** People type "skipped the gym" for "I skipped the gym", and "boss yelled" for "my boss yelled". */
function restoreSubject(text: string): string {
  const subject = IMPLIED_SUBJECTS.find(({opening}) => opening.test(text));
  return subject ? `${subject.words} ${text}` : text;
}

async function tagSentence(text: string, names: string[]): Promise<Sentence> {
  const clauses = await splitClauses(text);
  const tokensBeforeComma = clauses.slice(0, -1).map(clause => clause.at(-1));
  return clauses.flat().map(token => {
    const spelling =
      names.find(name => name.toLowerCase() === token.word) ?? token.spelling;
    const comma = tokensBeforeComma.includes(token) ? ',' : '';
    return {...token, spelling: spelling && spelling + comma};
  });
}

/** Splits `content` into tagged sentences. Names keep the capitals that they have in `typedText`. */
export function readSentences(
  content: string,
  typedText = '',
): Promise<Sentence[]> {
  const names: string[] = typedText.match(NAME) ?? [];
  return Promise.all(
    content
      .split('. ')
      .flatMap(text =>
        SUBORDINATE_OPENING.test(text.replace(',', ''))
          ? text
          : text.split(COMMA_SPLICE),
      )
      .slice(0, MAX_SENTENCE_COUNT)
      .map(text => tagSentence(restoreSubject(removeFillers(text)), names)),
  );
}

export function hasComma(sentence: Sentence, index: number): boolean {
  return sentence[index]?.spelling?.endsWith(',') ?? false;
}

/** The tokens after the first match of `pattern`, or null without a match. */
export function sliceAfter(
  sentence: Sentence,
  pattern: RegExp,
): Sentence | null {
  const text = joinWords(sentence);
  const match = pattern.exec(text);
  if (match === null) {
    return null;
  }
  const matchedText = text.slice(0, match.index + match[0].length);
  return sentence.slice(matchedText.trim().split(' ').length);
}

/** The whole sentence, then each part that ends at a comma, longest first. */
export function listPrefixes(sentence: Sentence): Sentence[] {
  const prefixes = sentence.flatMap((_, index) =>
    hasComma(sentence, index) ? [sentence.slice(0, index + 1)] : [],
  );
  return [sentence, ...prefixes.reverse()];
}
