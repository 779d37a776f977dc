import type {TextFeatures} from '../text/linearClassifier';
import {createCueFeatures} from './cueFeatures';
import {findCues} from './riskCues';
import {maskBenignPhrases} from './safetyRules';

export function createRiskFeatures(
  cleanedText: string,
  embedding: number[],
): TextFeatures {
  const words = maskBenignPhrases(cleanedText).split(' ');
  const cueNames = findCues(cleanedText).map(({name}) => name);
  return createCueFeatures(words, cueNames, embedding);
}
