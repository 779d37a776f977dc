import type {RiskLabel} from '@sotto/content/classifiers';

import type {TextFeatures} from '../text/linearClassifier';
import {createCueFeatures} from './cueFeatures';
import {findCues} from './riskCues';
import {maskBenignPhrases} from './safetyRules';

export function createRiskFeatures(
  cleanedText: string,
  embedding: number[],
): TextFeatures & {cuedLabels: RiskLabel[]} {
  const words = maskBenignPhrases(cleanedText).split(' ');
  const cues = findCues(cleanedText);
  const cueNames = cues.map(({name}) => name);
  return {
    ...createCueFeatures(words, cueNames, embedding),
    cuedLabels: cues.flatMap(({label}) => label ?? []),
  };
}
