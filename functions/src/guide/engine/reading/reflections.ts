import {ANSWER_LEXICON, REFLECTION_LEXICON} from '@sotto/content/guide';

import {isStopWord} from '../../../text/contentStems';
import {getWord, hasTag, joinWords} from '../../../text/slots/tokens';
import {capitalizeText, compilePatterns} from '../../../text/words';
import {hasSelfJudgment} from './findFeelings';
import {WISH} from './findGoal';
import {
  contractWords,
  formatInSecondPerson,
  formatPhrase,
  formatQuote,
} from './formatSentence';
import {compileOpenings} from './patterns';
import {
  isConvertible,
  isNarrative,
  isQuotable,
  isStatement,
} from './sentenceChecks';
import {listPrefixes, type Sentence, sliceAfter} from './sentences';

/** Anything shorter sounds like an echo, and anything longer like a recital. */
const MIRROR_WORD_COUNT_LIMITS = {min: 4, max: 28};
const MAX_ECHO_WORD_COUNT = 3;
const MAX_PHRASE_WORD_COUNT = 14;
const MAX_QUOTE_WORD_COUNT = 34;
const MIN_BELIEF_WORD_COUNT = 4;

const UNREPEATABLE = compilePatterns([
  ...REFLECTION_LEXICON.unrepeatable,
  ...ANSWER_LEXICON.cues.belief,
]);
const OPINION = compilePatterns(REFLECTION_LEXICON.opinions);
const BELIEF_OPENING = compileOpenings(REFLECTION_LEXICON.beliefOpenings);
const IMAGE_OPENING = compileOpenings(REFLECTION_LEXICON.imageOpenings);
const PURPOSE_OPENING = compileOpenings(REFLECTION_LEXICON.purposeOpenings);
const BELIEF_CUE = compilePatterns(ANSWER_LEXICON.cues.belief);
const ORIGIN_CUE = compilePatterns(ANSWER_LEXICON.cues.origin);
const INTRODUCTION = compilePatterns(ANSWER_LEXICON.introductions);
const INABILITY = new RegExp(REFLECTION_LEXICON.inability.pattern);

function isRepeatable(sentence: Sentence): boolean {
  const text = joinWords(sentence);
  // "Nobody asked" is a fact, while "nobody cares" is an opinion.
  const isOpinion = OPINION.test(text) && !isNarrative(sentence);
  return isStatement(sentence) && !UNREPEATABLE.test(text) && !isOpinion;
}

/** A terse answer such as "my boss", in the second person. */
export function findNounPhrase(sentences: Sentence[]): string | null {
  const [sentence = []] = sentences;
  const lastIndex = sentence.length - 1;
  const isNounPhrase =
    hasTag(sentence, lastIndex, 'Noun') &&
    !sentence.some(({word, tags}) => word === 'i' || tags.has('Verb')) &&
    !isStopWord(getWord(sentence, lastIndex));
  const isSafe =
    isConvertible(sentence) && !UNREPEATABLE.test(joinWords(sentence));
  return sentences.flat().length <= MAX_ECHO_WORD_COUNT &&
    isNounPhrase &&
    isSafe
    ? formatInSecondPerson(formatPhrase(sentence))
    : null;
}

/**
 * The whole message in the second person, or null: a part can miss its point. Saying it back
 * implies agreement, so a judgment, a prediction or a guess at someone's mind also gives null.
 */
export function restateMessage(sentences: Sentence[]): string | null {
  const wordCount = sentences.flat().length;
  if (
    wordCount < MIRROR_WORD_COUNT_LIMITS.min ||
    wordCount > MIRROR_WORD_COUNT_LIMITS.max ||
    !sentences.every(isRepeatable)
  ) {
    return null;
  }
  return sentences
    .map(formatPhrase)
    .map(text =>
      text.replace(INABILITY, REFLECTION_LEXICON.inability.replacement),
    )
    .map(formatInSecondPerson)
    .map((text, index) => (index === 0 ? text : capitalizeText(text)))
    .join('. ');
}

function formatIfOpening(
  [sentence = []]: Sentence[],
  opening: RegExp,
): string | null {
  return opening.test(joinWords(sentence)) &&
    sentence.length <= MAX_PHRASE_WORD_COUNT &&
    isConvertible(sentence)
    ? formatInSecondPerson(formatPhrase(sentence))
    : null;
}

/** A word, or a comparison such as "like a kid in trouble", in the second person. */
export function findFeelingImage(sentences: Sentence[]): string | null {
  return formatIfOpening(sentences, IMAGE_OPENING);
}

/** What a pattern did, such as "it kept me safe", in the second person. */
export function restatePurpose(sentences: Sentence[]): string | null {
  return formatIfOpening(sentences, PURPOSE_OPENING);
}

/** In a message of several sentences, only one with a cue is known to be the belief. */
export function findBeliefQuote(sentences: Sentence[]): string | null {
  const cuedSentences = sentences.filter(candidate =>
    BELIEF_CUE.test(joinWords(candidate)),
  );
  const [sentence] =
    sentences.length === 1 ? sentences : cuedSentences.slice(-1);
  const belief = sentence && (sliceAfter(sentence, BELIEF_OPENING) ?? sentence);
  return belief && belief.length >= MIN_BELIEF_WORD_COUNT && isQuotable(belief)
    ? formatQuote(belief)
    : null;
}

/** The whole message, since a part can miss its point. */
export function quoteMessage(sentences: Sentence[]): string | null {
  const wordCount = sentences.flat().length;
  return wordCount > 1 &&
    wordCount <= MAX_QUOTE_WORD_COUNT &&
    sentences.every(isQuotable)
    ? sentences.map(formatQuote).join('. ')
    : null;
}

/** Sentences before the first cue are about something else, such as the issue. So are all, without a cue, unless `isOriginAnswer`. */
export function findOriginQuote(
  sentences: Sentence[],
  isOriginAnswer: boolean,
): string | null {
  const cueIndex = sentences.findIndex(sentence =>
    ORIGIN_CUE.test(joinWords(sentence)),
  );
  if (cueIndex === -1 && !isOriginAnswer) {
    return null;
  }
  const candidates = sentences
    .slice(Math.max(0, cueIndex))
    .filter(
      sentence => isQuotable(sentence) && !hasSelfJudgment(joinWords(sentence)),
    );
  const quoted = candidates.find(isStatement) ?? candidates.at(0);
  return quoted ? formatQuote(quoted) : null;
}

/** A phrase such as "my interview", as opposed to a sentence. */
export function findSubject([sentence = []]: Sentence[]): string | null {
  const phrase = listPrefixes(sentence).at(-1) ?? [];
  const hasVerb = phrase.some(
    ({word, tags}) =>
      word === 'i' ||
      ['Copula', 'PastTense', 'Modal'].some(tag => tags.has(tag)),
  );
  return isQuotable(phrase) && !hasVerb
    ? contractWords(formatPhrase(phrase))
    : null;
}

/** The first sentence after any introduction, when it can stand in a session's intention. */
export function findIssueStatement(sentences: Sentence[]): string | null {
  const sentence =
    sentences.find(candidate => !INTRODUCTION.test(joinWords(candidate))) ?? [];
  const text = joinWords(sentence);
  return isStatement(sentence) && !hasSelfJudgment(text) && !WISH.test(text)
    ? `${formatQuote(sentence)}.`
    : null;
}
