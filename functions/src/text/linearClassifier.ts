import type {Classifier, ClassWeights} from '@sotto/content/classifiers';

import {createLoader} from './createLoader';
import {embedTexts} from './embedTexts';
import {getStem, splitWords} from './words';

/** Half the embedding's length: with more, the classifiers memorize the training rows' words. */
const STEM_VECTOR_LENGTH = 0.5;

export interface TextFeatures {
  embedding: number[];
  stems: string[];
  /** The value of each stem's feature. */
  stemValue: number;
}

export const loadClassifiers = createLoader(
  () => import('@sotto/content/classifiers'),
);

function calculateStemValue(stems: readonly string[]): number {
  return STEM_VECTOR_LENGTH / Math.sqrt(Math.max(1, stems.length));
}

export function createFeatures(
  cleanedText: string,
  embedding: number[],
): TextFeatures {
  const stems = [...new Set(splitWords(cleanedText).map(getStem))];
  return {embedding, stems, stemValue: calculateStemValue(stems)};
}

/** Adds each pair of adjacent stems, joined by a space, which tells "broke up" from "broke down". */
export function addBigrams(
  features: TextFeatures,
  cleanedText: string,
): TextFeatures {
  const sequence = splitWords(cleanedText).map(getStem);
  const bigrams = sequence
    .slice(1)
    .map((stem, index) => `${sequence[index]} ${stem}`);
  const stems = [...features.stems, ...new Set(bigrams)];
  return {...features, stems, stemValue: calculateStemValue(stems)};
}

export async function extractFeatures(
  cleanedTexts: readonly string[],
): Promise<TextFeatures[]> {
  const embeddings = await embedTexts(cleanedTexts);
  return cleanedTexts.map((text, index) =>
    createFeatures(text, embeddings[index]),
  );
}

export function calculateSoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map(logit => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map(value => value / total);
}

function calculateLogit(weights: ClassWeights, features: TextFeatures): number {
  const embeddingTerm = features.embedding.reduce(
    (sum, value, index) => sum + value * weights.embeddingWeights[index],
    0,
  );
  const stemTerm = features.stems
    .filter(stem => Object.hasOwn(weights.stemWeights, stem))
    .reduce((sum, stem) => sum + weights.stemWeights[stem], 0);
  return weights.bias + embeddingTerm + stemTerm * features.stemValue;
}

/** `getLogitOffset` adds evidence from outside the classifier to a label. */
export function predictProbabilities<Label extends string>(
  classifier: Classifier<Label>,
  features: TextFeatures,
  getLogitOffset: (label: Label) => number = () => 0,
): Record<Label, number> {
  const labels = Object.keys(classifier) as Label[];
  const probabilities = calculateSoftmax(
    labels.map(
      label =>
        calculateLogit(classifier[label], features) + getLogitOffset(label),
    ),
  );
  return Object.fromEntries(
    labels.map((label, index) => [label, probabilities[index]]),
  ) as Record<Label, number>;
}
