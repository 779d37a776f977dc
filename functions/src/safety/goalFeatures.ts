import {SAFETY_RULES} from '@sotto/content/lexicon';

import type {TextFeatures} from '../text/linearClassifier';
import {splitWords} from '../text/words';
import {compileCues} from './compileRules';
import {createCueFeatures} from './cueFeatures';

const CUES = [
  ...compileCues(SAFETY_RULES.goalCues, 'harmful'),
  ...compileCues(SAFETY_RULES.goalContextCues, null),
];

export function createGoalFeatures(
  cleanedText: string,
  embedding: number[],
): TextFeatures & {hasHarmfulCue: boolean} {
  const words = splitWords(cleanedText);
  const text = words.join(' ');
  const cues = CUES.filter(({pattern}) => pattern.test(text));
  const cueNames = cues.map(({name}) => name);
  return {
    ...createCueFeatures(words, cueNames, embedding),
    hasHarmfulCue: cues.some(({label}) => label !== null),
  };
}
