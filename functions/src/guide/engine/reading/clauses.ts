import {REFLECTION_LEXICON} from '@sotto/content/guide';
import {GRAMMAR, WORDS} from '@sotto/content/lexicon';

import {convertToSecondPerson} from '../../../text/convertPerson';
import {
  type Clause,
  joinTokens,
  splitClauses,
} from '../../../text/slots/tokens';
import {compilePatterns} from '../../../text/words';
import {compileOpenings} from './patterns';
import {removeFillers} from './splitMessage';

/** Tagging is the slow step, and a long message makes its point early. */
const MAX_CLAUSE_COUNT = 10;
const MAX_WORD_COUNT = 16;

const CLAUSE_BOUNDARY =
  /[.,] |(?<=\S+ \S+ \S+) (?:and|so|and then|and now|then) (?=(?:i|it|he|she|they|we) |my \w+ (?:is|was|has|keeps|\w+ed) )/;
const MID_SENTENCE_NAME = /(?<=[a-z,] )[A-Z][a-z]+\b/g;
const SUBJECT_PRONOUNS = ['i', 'he', 'she', 'they', 'we'];
const UNSAFE_WORDING = compilePatterns([
  ...WORDS.insults,
  ...WORDS.blocked,
  ...REFLECTION_LEXICON.malformed,
]);
const CONTRACTIONS: Record<string, string> = REFLECTION_LEXICON.contractions;
const CONTRACTIBLE = new RegExp(
  `(?<!\\b(?:who|what|where|how) )\\b(?:${Object.keys(CONTRACTIONS).join('|')})(?= (?!and|but|or))`,
  'g',
);
const CONVERSION_HAZARD = compilePatterns(REFLECTION_LEXICON.conversionHazards);
const IMPLIED_SUBJECTS = Object.entries(REFLECTION_LEXICON.impliedSubjects).map(
  ([words, patterns]) => ({words, opening: compileOpenings(patterns)}),
);

/** People type "skipped the gym" for "I skipped the gym", and "boss yelled" for "my boss yelled". */
function restoreSubject(text: string): string {
  const subject = IMPLIED_SUBJECTS.find(({opening}) => opening.test(text));
  return subject ? `${subject.words} ${text}` : text;
}

/** Splits `content` into tagged clauses. Names keep the capital that they have in `typedText`. */
export async function readClauses(
  content: string,
  typedText: string,
): Promise<Clause[]> {
  const names: string[] = typedText.match(MID_SENTENCE_NAME) ?? [];
  const texts = content
    .split(CLAUSE_BOUNDARY)
    .slice(0, MAX_CLAUSE_COUNT)
    .map(removeFillers)
    .map(restoreSubject);
  const clauses = await splitClauses(texts.join('. '));
  return clauses.map(clause =>
    clause.map(token => ({
      ...token,
      spelling:
        names.find(name => name.toLowerCase() === token.word) ?? token.spelling,
    })),
  );
}

export function getClauseText(clause: Clause): string {
  return clause.map(({word}) => word).join(' ');
}

/** The tokens after the first match of `pattern`, or null without a match. */
export function sliceAfter(clause: Clause, pattern: RegExp): Clause | null {
  const text = getClauseText(clause);
  const match = pattern.exec(text);
  return (
    match &&
    clause.slice(
      text
        .slice(0, match.index + match[0].length)
        .trim()
        .split(' ').length,
    )
  );
}

function isRunOn(clause: Clause): boolean {
  return clause.some(
    ({word}, index) =>
      index > 0 &&
      SUBJECT_PRONOUNS.includes(word) &&
      !GRAMMAR.subordinators.includes(clause[index - 1].word),
  );
}

/** True for a short, correctly spelled clause that holds no insult. */
export function isQuotable(clause: Clause): boolean {
  return (
    clause.length > 0 &&
    clause.length <= MAX_WORD_COUNT &&
    clause.every(({spelling}) => spelling !== null) &&
    !UNSAFE_WORDING.test(getClauseText(clause))
  );
}

/** True when the clause also stays grammatical in the second person. */
export function isConvertible(clause: Clause): boolean {
  return (
    isQuotable(clause) &&
    !isRunOn(clause) &&
    !CONVERSION_HAZARD.test(getClauseText(clause))
  );
}

function contractWords(text: string): string {
  return text
    .replace(CONTRACTIBLE, words => CONTRACTIONS[words])
    .replace(/'/g, '’');
}

export function formatQuote(clause: Clause): string {
  return contractWords(joinTokens(clause));
}

export function formatInSecondPerson(phrase: string): string {
  // The leading space marks `phrase` as the middle of a sentence, so "I" becomes "you" in lower case.
  return contractWords(convertToSecondPerson(` ${phrase}`)).trim();
}
