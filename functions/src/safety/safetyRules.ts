import {SAFETY_RULES} from '@sotto/content/lexicon';
import type {SafetyResult} from '@sotto/domain/safety';

import {splitWords} from '../text/words';
import {compileRules} from './compileRules';
import {ALLOWED, RISK_CATEGORIES} from './safetyResult';

const BENIGN_PHRASES = compileRules(SAFETY_RULES.benign, 'g');
const ADULT_MARKERS = compileRules(SAFETY_RULES.adultMarkers);
const SCHOOL_AGE_MARKERS = compileRules(SAFETY_RULES.schoolAgeMarkers);
const RULES = (['refuse', 'confirm'] as const).flatMap(verdict =>
  RISK_CATEGORIES.map(safetyCategory => ({
    result: {verdict, safetyCategory},
    pattern: compileRules(SAFETY_RULES[verdict][safetyCategory]),
  })),
);

/** Drops punctuation, figures of speech and mentions of the user's own childhood. */
export function maskBenignPhrases(cleanedText: string): string {
  return splitWords(cleanedText).join(' ').replace(BENIGN_PHRASES, '_');
}

export function hasAdultMarker(cleanedText: string): boolean {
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
