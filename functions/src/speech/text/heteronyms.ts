import {
  HETERONYMS,
  PART_OF_SPEECH_CONTEXTS,
} from '@sotto/content/pronunciation';
import type {Heteronym} from '@sotto/content/pronunciation';

import {normalizeText} from './normalizeText';
import type {PhoneReplacements} from './sentence';
import {splitSentences} from './splitSentences';
import nlp from 'compromise/two';

const TARGET_TAG = 'Heteronym';
/** Words on each side that the tagger sees. Bounds the work for a phrase full of heteronyms. */
const CONTEXT_WORD_COUNT = 6;

/** Consults the word's own contexts, then the shared ones, its fallback, and last the tagger. */
function isUsedAsVerb(
  words: string[],
  wordIndex: number,
  heteronym: Heteronym,
): boolean {
  const word = words[wordIndex];
  const precedingWords = words.slice(0, wordIndex).slice(-CONTEXT_WORD_COUNT);
  const followingWords = words
    .slice(wordIndex + 1)
    .slice(0, CONTEXT_WORD_COUNT);
  const phrase = nlp([...precedingWords, word, ...followingWords].join(' '));
  const occurrenceIndex = precedingWords.filter(other => other === word).length;
  const target = phrase.match(word).eq(occurrenceIndex).tag(TARGET_TAG);
  const matchesContext = (context: string): boolean =>
    phrase.has(context.replace('_', `#${TARGET_TAG}`));

  for (const contexts of [heteronym, PART_OF_SPEECH_CONTEXTS]) {
    if (contexts.verbContexts?.some(matchesContext)) {
      return true;
    }
    if (contexts.otherContexts?.some(matchesContext)) {
      return false;
    }
  }
  return heteronym.fallback
    ? heteronym.fallback === 'verb'
    : target.has('#Verb');
}

/** `words` is one phrase in lower case. Returns undefined when `words[wordIndex]` is no heteronym. */
function resolveHeteronym(
  words: string[],
  wordIndex: number,
): string[] | undefined {
  const heteronym = HETERONYMS.get(words[wordIndex]);
  if (heteronym === undefined) {
    return undefined;
  }
  const isVerb = isUsedAsVerb(words, wordIndex, heteronym);
  return (isVerb ? heteronym.verb : heteronym.other).split(' ');
}

/** One item for each word of `lines`: the phones of a heteronym, or undefined for any other word. */
export function resolveHeteronyms(lines: string[]): PhoneReplacements {
  return lines
    .flatMap(line => splitSentences(normalizeText(line)))
    .flatMap(({phrases}) => phrases)
    .map(({words}) => words.map(word => word.toLowerCase()))
    .flatMap(words => words.map((_, index) => resolveHeteronym(words, index)));
}
