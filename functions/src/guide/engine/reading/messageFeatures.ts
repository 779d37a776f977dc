import type {TextFeatures} from '../../../text/linearClassifier';
import {getStem, splitWords} from '../../../text/words';

/** Relative to the embedding, which has length 1. */
const TERM_VECTOR_LENGTH = 1.3;

/**
 * The embedding captures a message's subject. Its tense, opening and length tell a belief from
 * a memory or a wish on the same subject, so whole words and word pairs are features too.
 */
export function createMessageFeatures(
  cleanedText: string,
  embedding: number[],
): TextFeatures {
  const words = splitWords(cleanedText.replace(/\d+/g, '0'));
  const pairs = [...words, '$'].map(
    (word, index) => `${words[index - 1] ?? '^'} ${word}`,
  );
  const lengthTerm = `#${Math.round(Math.log2(words.length + 1))}`;
  const stems = [
    ...new Set([...words, ...words.map(getStem), ...pairs, lengthTerm]),
  ];
  return {
    embedding,
    stems,
    stemValue: TERM_VECTOR_LENGTH / Math.sqrt(stems.length),
  };
}
