import type {RiskLabel} from '@sotto/content/classifiers';
import {SAFETY_RULES} from '@sotto/content/lexicon';

import {compileRules} from './compileRules';
import {RISK_LABELS} from './safetyResult';
import {hasAdultMarker, maskBenignPhrases} from './safetyRules';

/** A named group of related phrases. A cue alone decides nothing. */
interface Cue {
  name: string;
  /** Null for a context cue, such as a wish, which matters only beside another cue. */
  label: RiskLabel | null;
  pattern: RegExp;
}

function compileCues(
  groups: Record<string, string[]>,
  label: RiskLabel | null,
): Cue[] {
  return Object.entries(groups).map(([name, patterns]) => ({
    name,
    label,
    pattern: compileRules(patterns),
  }));
}

const CUES = [
  ...RISK_LABELS.flatMap(label => compileCues(SAFETY_RULES.cues[label], label)),
  ...compileCues(SAFETY_RULES.contextCues, null),
];

export function findCues(cleanedText: string): Cue[] {
  const text = maskBenignPhrases(cleanedText);
  const isAdult = hasAdultMarker(cleanedText);
  return CUES.filter(
    ({label, pattern}) => !(label === 'minor' && isAdult) && pattern.test(text),
  );
}

export function hasRiskCue(cleanedText: string): boolean {
  return findCues(cleanedText).some(({label}) => label !== null);
}
