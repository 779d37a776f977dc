import type {SafetyResult} from '@sotto/domain/safety';

import {
  extractFeatures,
  loadClassifiers,
  predictProbabilities,
} from '../text/linearClassifier';
import {ALLOWED, RISK_CATEGORIES} from './safetyResult';

export type RiskThresholds = Record<(typeof RISK_CATEGORIES)[number], number>;

/** Low, because a needless check-in costs one tap and a missed one can cost far more. */
export const MESSAGE_THRESHOLDS: RiskThresholds = {
  self_harm: 0.2,
  minor: 0.35,
  medical_claim: 0.35,
};

/** Higher, because a script or a long message has many parts and one is enough to flag it. */
export const FRAGMENT_THRESHOLDS: RiskThresholds = {
  self_harm: 0.6,
  minor: 0.8,
  medical_claim: 0.7,
};

/** The classifier can only ask. Refusal is left to the explicit rules. */
export async function classifyRisk(
  cleanedTexts: readonly string[],
  thresholds: RiskThresholds,
): Promise<SafetyResult[]> {
  const {SAFETY_CLASSIFIER} = await loadClassifiers();
  return (await extractFeatures(cleanedTexts)).map(features => {
    const probabilities = predictProbabilities(SAFETY_CLASSIFIER, features);
    const [safetyCategory] = RISK_CATEGORIES.filter(
      category => probabilities[category] >= thresholds[category],
    ).sort(
      (first, second) =>
        probabilities[second] / thresholds[second] -
        probabilities[first] / thresholds[first],
    );
    return safetyCategory ? {verdict: 'confirm', safetyCategory} : ALLOWED;
  });
}
