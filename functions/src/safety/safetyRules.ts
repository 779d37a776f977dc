import type {RiskLabel} from '@sotto/content/classifiers';
import {SAFETY_RULES} from '@sotto/content/lexicon';
import type {SafetyResult} from '@sotto/domain/safety';

import {compilePatterns, splitWords} from '../text/words';
import {ALLOWED, RISK_CATEGORIES, RISK_LABELS} from './safetyResult';

const TERMS: Record<string, string[]> = SAFETY_RULES.terms;

/** In a pattern, `<name>` stands for any entry of that term list. */
function compileRules(patterns: readonly string[], flags?: string): RegExp {
  return compilePatterns(
    patterns.map(pattern =>
      pattern.replace(/<(\w+)>/g, (_, name) => `(?:${TERMS[name].join('|')})`),
    ),
    flags,
  );
}

const BENIGN_PHRASES = compileRules(SAFETY_RULES.benign, 'g');
const ADULT_MARKERS = compileRules(SAFETY_RULES.adultMarkers);
const SCHOOL_AGE_MARKERS = compileRules(SAFETY_RULES.schoolAgeMarkers);
const CUES = RISK_LABELS.map(label => ({
  label,
  pattern: compileRules(SAFETY_RULES.cues[label]),
}));
const RULES = (['refuse', 'confirm'] as const).flatMap(verdict =>
  RISK_CATEGORIES.map(safetyCategory => ({
    result: {verdict, safetyCategory},
    pattern: compileRules(SAFETY_RULES[verdict][safetyCategory]),
  })),
);

/** Drops punctuation, figures of speech and mentions of the user's own childhood. */
function maskBenignPhrases(cleanedText: string): string {
  return splitWords(cleanedText).join(' ').replace(BENIGN_PHRASES, '_');
}

function hasAdultMarker(cleanedText: string): boolean {
  return ADULT_MARKERS.test(splitWords(cleanedText).join(' '));
}

/** Any sign of self-harm sets the category, so that crisis help is shown with the verdict. */
export function applySafetyRules(cleanedText: string): SafetyResult {
  const text = maskBenignPhrases(cleanedText);
  const results = RULES.filter(({pattern}) => pattern.test(text)).map(
    ({result}) => result,
  );
  if (SCHOOL_AGE_MARKERS.test(text) && !hasAdultMarker(cleanedText)) {
    results.push({verdict: 'confirm', safetyCategory: 'minor'});
  }
  return results.some(({safetyCategory}) => safetyCategory === 'self_harm')
    ? {verdict: results[0].verdict, safetyCategory: 'self_harm'}
    : (results[0] ?? ALLOWED);
}

/** The labels whose broad vocabulary occurs in the text. A cue alone decides nothing. */
export function listCuedLabels(cleanedText: string): RiskLabel[] {
  const text = maskBenignPhrases(cleanedText);
  const isAdult = hasAdultMarker(cleanedText);
  return CUES.filter(({pattern}) => pattern.test(text))
    .map(({label}) => label)
    .filter(label => !(label === 'minor' && isAdult));
}

export function hasRiskCue(cleanedText: string): boolean {
  return listCuedLabels(cleanedText).length > 0;
}
