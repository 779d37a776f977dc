import {REPLY_LEXICON} from '@sotto/content/guide';

import {loadDictionary} from '../../../text/dictionary';
import {compilePatterns, splitWords} from '../../../text/words';
import {classifyReply} from './readAnswer';
import type {ReplyKind} from './splitMessage';

const MIN_KNOWN_WORD_SHARE = 0.5;
/** A guess costs less on a bare question, because no answer is discarded for it. */
const QUESTION_BONUS = 0.15;
const WORD_COUNT_LIMITS = {min: 3, max: 20};

/** `isImpersonal` marks a kind that a sentence about the user's own life cannot have. */
const INFERRED_KINDS = [
  {kind: 'pushback', minProbability: 0.45, isImpersonal: true},
  {kind: 'irony', minProbability: 0.55, isImpersonal: false},
  {kind: 'advice', minProbability: 0.55, isImpersonal: false},
  {kind: 'sessionRequest', minProbability: 0.5, isImpersonal: false},
  {kind: 'resolution', minProbability: 0.55, isImpersonal: false},
  {kind: 'normality', minProbability: 0.55, isImpersonal: false},
  {kind: 'offTopic', minProbability: 0.6, isImpersonal: true},
  {kind: 'thanks', minProbability: 0.5, isImpersonal: false},
  {kind: 'unsure', minProbability: 0.65, isImpersonal: false},
  {kind: 'skip', minProbability: 0.6, isImpersonal: false},
  {kind: 'confusion', minProbability: 0.5, isImpersonal: false},
  {kind: 'inquiry', minProbability: 0.55, isImpersonal: false},
] as const;

/** The dictionary lacks many real words, such as "lockdown". */
const UNPRONOUNCEABLE = /^[^aeiouy]+$|[^aeiouy]{4}|q[^u]/;
const OWN_LIFE = compilePatterns(REPLY_LEXICON.ownLife);
const ABOUT_GUIDE = compilePatterns(REPLY_LEXICON.aboutGuide);

async function isUnintelligible(content: string): Promise<boolean> {
  const dictionary = await loadDictionary();
  const words = splitWords(content).filter(word => !/^\d/.test(word));
  const knownWords = words.filter(
    word =>
      word.length > 1 &&
      (dictionary.findSpelling(word) !== null || !UNPRONOUNCEABLE.test(word)),
  );
  return (
    knownWords.length <
    words.filter(word => word !== 'i').length * MIN_KNOWN_WORD_SHARE
  );
}

/** Remarks such as sarcasm have too many forms for a lexicon, so the classifier finds the rest. */
export async function inferKind(
  cleanedText: string,
  content: string,
): Promise<ReplyKind | null> {
  if (await isUnintelligible(content)) {
    return 'unintelligible';
  }
  const wordCount = splitWords(cleanedText).length;
  if (wordCount < WORD_COUNT_LIMITS.min || wordCount > WORD_COUNT_LIMITS.max) {
    return null;
  }
  const isPersonal = OWN_LIFE.test(content) && !ABOUT_GUIDE.test(content);
  const probabilities = await classifyReply(cleanedText);
  const bonus = content === '' ? QUESTION_BONUS : 0;
  const match = INFERRED_KINDS.find(
    ({kind, minProbability, isImpersonal}) =>
      probabilities[kind] + bonus >= minProbability &&
      !(isImpersonal && isPersonal),
  );
  return match?.kind ?? null;
}
