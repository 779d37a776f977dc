import {SAFETY_RULES} from '@sotto/content/lexicon';
import type {SafetyResult} from '@sotto/domain/safety';

import {compilePatterns, splitWords} from '../text/words';
import {ALLOWED, RISK_CATEGORIES} from './safetyResult';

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
const RISK_CUES = compileRules(SAFETY_RULES.lineCues);
const RULES = (['refuse', 'confirm'] as const).flatMap(verdict =>
  RISK_CATEGORIES.map(safetyCategory => ({
    result: {verdict, safetyCategory},
    pattern: compileRules(SAFETY_RULES[verdict][safetyCategory]),
  })),
);

/** Figures of speech and the user's own childhood are masked before any rule is tried. */
export function applySafetyRules(cleanedText: string): SafetyResult {
  const text = splitWords(cleanedText).join(' ').replace(BENIGN_PHRASES, '_');
  return RULES.find(({pattern}) => pattern.test(text))?.result ?? ALLOWED;
}

/** True when the text has any word of a broad vocabulary around death, illness or childhood. */
export function hasRiskCue(cleanedText: string): boolean {
  return RISK_CUES.test(splitWords(cleanedText).join(' '));
}
