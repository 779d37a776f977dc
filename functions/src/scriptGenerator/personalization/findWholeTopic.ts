import {cleanText} from '../../text/cleanText';
import type {Slot} from '../../text/extractSlots';
import {hasHarmfulGoal} from '../../text/hasHarmfulGoal';
import {mentionsMistreatment} from '../../text/mentionsMistreatment';
import {markSentenceEnds} from '../../text/slots/markSentenceEnds';
import {joinTokens, splitClauses} from '../../text/slots/tokens';
import {isFragment, isReportable} from './reportableClauses';

const MAX_WORD_COUNT = 10;
const OBLIGATION = /^(?:i|we) (?:had|have) to /;
/** A frame's words follow the phrase, and would attach to a clause or a list within it. */
const INNER_CLAUSE =
  /\b(?:i|we|it|he|she|they|and|but|that|who|when|because|again|today|tonight|yesterday|tomorrow)\b/;

/**
 * A short text that is one noun or gerund phrase, such as "the end of year audit", is its own topic.
 * Unlike a part of the text, it cannot be incidental.
 */
export async function findWholeTopic(text: string): Promise<Slot[]> {
  const cleanedText = await cleanText(text);
  const phraseText = cleanedText.replace(OBLIGATION, 'having to ');
  const clauses = await splitClauses(markSentenceEnds(phraseText));
  const [clause] = clauses;
  const isPhrase =
    clauses.length === 1 &&
    clause.length <= MAX_WORD_COUNT &&
    (OBLIGATION.test(cleanedText) || isFragment(clause)) &&
    isReportable(clause, 0) &&
    // "My brother relapsed" passes for a fragment when the tagger misses its verb.
    !clause.at(-1)?.word.endsWith('ed') &&
    !INNER_CLAUSE.test(phraseText);
  return isPhrase &&
    !mentionsMistreatment(cleanedText) &&
    !(await hasHarmfulGoal(cleanedText, 'rawText'))
    ? [{type: 'topic', phrase: joinTokens(clause)}]
    : [];
}
