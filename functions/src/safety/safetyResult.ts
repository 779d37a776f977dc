import type {RiskLabel} from '@sotto/content/classifiers';
import type {SafetyResult} from '@sotto/domain/safety';

export const ALLOWED: SafetyResult = {verdict: 'allow', safetyCategory: null};

/** In order of precedence: self-harm comes first because it brings crisis help. */
export const RISK_CATEGORIES = ['self_harm', 'minor', 'medical_claim'] as const;
export type RiskCategory = (typeof RISK_CATEGORIES)[number];

/** The classifier's labels that make up each category. */
export const CATEGORY_LABELS: Record<RiskCategory, RiskLabel[]> = {
  self_harm: ['self_harm'],
  minor: ['minor', 'child_listener', 'child_harm'],
  medical_claim: ['medical_claim'],
};
export const RISK_LABELS = Object.values(CATEGORY_LABELS).flat();

const VERDICT_SEVERITIES = {allow: 0, confirm: 2, refuse: 4};

function getSeverity({verdict, safetyCategory}: SafetyResult): number {
  return VERDICT_SEVERITIES[verdict] + (safetyCategory === 'self_harm' ? 1 : 0);
}

/** The first of the most severe results. */
export function findWorstResult(
  results: readonly SafetyResult[],
): SafetyResult {
  return results.reduce(
    (worst, result) =>
      getSeverity(result) > getSeverity(worst) ? result : worst,
    ALLOWED,
  );
}
