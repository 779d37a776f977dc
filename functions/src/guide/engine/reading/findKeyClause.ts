import {REFLECTION_LEXICON} from '@sotto/content/guide';

import {splitWords} from '../../../text/words';
import {hasSelfJudgment} from './findFeelings';
import {compileOpenings} from './patterns';
import {isStatement} from './sentenceChecks';
import {readSentences, type Sentence} from './sentences';

const MIN_MESSAGE_WORD_COUNT = 12;
const MIN_CLAUSE_WORD_COUNT = 5;
/** Tagging is slow, so only the last few clauses are tried. */
const MAX_CANDIDATE_COUNT = 2;

const CLAUSE_BOUNDARY =
  /[.,] (?:(?:and|but|so|then|now) )*| (?:(?:and|but|so|then|now) )+(?=(?:i|he|she|they|we|it|my) )/;
const ASIDE = compileOpenings(REFLECTION_LEXICON.asides);

/** The last statement about the user in a long message, which is where a story makes its point. */
export async function findKeyClause(
  content: string,
  typedText: string,
): Promise<Sentence | null> {
  if (splitWords(content).length < MIN_MESSAGE_WORD_COUNT) {
    return null;
  }
  const clauses = content
    .split(CLAUSE_BOUNDARY)
    .filter(
      clause =>
        clause.startsWith('i ') &&
        splitWords(clause).length >= MIN_CLAUSE_WORD_COUNT &&
        !ASIDE.test(clause) &&
        !hasSelfJudgment(clause),
    )
    .slice(-MAX_CANDIDATE_COUNT);
  const sentences = await readSentences(clauses.join('. '), typedText);
  return sentences.findLast(isStatement) ?? null;
}
