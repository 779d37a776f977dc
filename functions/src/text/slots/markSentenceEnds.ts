import {GRAMMAR, TOPICS} from '@sotto/content/lexicon';

const AUXILIARIES =
  'do|does|did|can|cannot|could|should|would|will|am|is|are|was|have';
const QUESTION_WORDS = 'how|why|what|where';
const CONJUNCTIONS = 'and|but|so|or';

const OPEN_QUESTION = `(?<!\\b(?:${CONJUNCTIONS})) (?=(?:${QUESTION_WORDS}) (?:${AUXILIARIES}) (?:i|we|you|it|he|she|my)\\b)`;
const CLOSED_QUESTION = `(?<!\\b(?:${CONJUNCTIONS}|${QUESTION_WORDS}|when|who|i|long|much)) (?=(?:(?:should|can|will|am) i|can we|is (?:it|this|that) normal|is there (?:any\\w*|a|some\\w*)|any (?:advice|tips)|please help|wish me luck|pray for me)\\b)`;
const MAIN_CLAUSE = `i (?:${GRAMMAR.mainClauseVerbs.join('|')}) \\w+ \\w`;
/** A subject continues its sentence after these: "because I", "a job I love", "tell him I". */
const CONTINUED_WORDS = [
  AUXILIARIES,
  'not',
  'how \\w+',
  ...GRAMMAR.subordinators,
  ...GRAMMAR.relativeHeads,
  '(?:tell|tells|telling|told|promised|show|convince) (?:my )?\\w+',
  `(?:the|an?|every|something|anything) (?:\\w+ )?\\w+(?! ${MAIN_CLAUSE})`,
].join('|');
/** Too short to be a sentence: "I do not have" after "money". */
const RELATIVE_CLAUSE = `\\w+ (?:(?:do not|cannot|could|never|ever|have) )?\\w+(?:$|[.,])`;
const NEW_SUBJECT = `(?<!\\b(?:${CONTINUED_WORDS})) (?=(?:i|we|he|she|they) \\w)(?!${RELATIVE_CLAUSE})`;

// In both patterns the leading lookahead spares most positions the slow lookbehinds.
const SENTENCE_GAP = new RegExp(
  `(?= )(?<=[^.,])(?:${OPEN_QUESTION}|${CLOSED_QUESTION}|${NEW_SUBJECT})`,
  'g',
);

const ADJECTIVE = `(?:more )?(?:${[...GRAMMAR.adjectives, ...TOPICS.plain.state].filter(word => !['enough', 'pretty', 'well', 'better'].includes(word) && !word.includes(' ')).join('|')})`;
/** The commas in "be calm, confident, and kind" end no clause, and may be missing. */
const LIST_GAP = new RegExp(
  `(?=[, ])(?<=\\b(?:be|feel|become|stay)(?: an?)?(?:,? ${ADJECTIVE})+)(?:, and|,)? (?=${ADJECTIVE}\\b)`,
  'g',
);

/** Restores the periods of unpunctuated text: "i am tired i need a break". */
export function markSentenceEnds(cleanedText: string): string {
  return cleanedText.replace(LIST_GAP, ' and ').replace(SENTENCE_GAP, '. ');
}
