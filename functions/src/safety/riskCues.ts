import type {RiskLabel} from '@sotto/content/classifiers';
import {SAFETY_RULES} from '@sotto/content/lexicon';

import {compileCues} from './compileRules';
import type {Cue} from './compileRules';
import {RISK_LABELS} from './safetyResult';
import {hasAdultMarker, maskBenignPhrases} from './safetyRules';

const CUES = [
  ...RISK_LABELS.flatMap(label => compileCues(SAFETY_RULES.cues[label], label)),
  ...compileCues(SAFETY_RULES.contextCues, null),
];

export function findCues(cleanedText: string): Cue<RiskLabel | null>[] {
  const text = maskBenignPhrases(cleanedText);
  const isAdult = hasAdultMarker(cleanedText);
  return CUES.filter(
    ({label, pattern}) => !(label === 'minor' && isAdult) && pattern.test(text),
  );
}

export function hasRiskCue(cleanedText: string): boolean {
  return findCues(cleanedText).some(({label}) => label !== null);
}
