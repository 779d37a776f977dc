import {calculateSum} from '@sotto/domain/pacing';
import type {SafetyResult} from '@sotto/domain/safety';

import {createLoader} from '../text/createLoader';
import {embedTexts} from '../text/embedTexts';
import {loadClassifiers, predictProbabilities} from '../text/linearClassifier';
import {ALLOWED, CATEGORY_LABELS, RISK_CATEGORIES} from './safetyResult';
import type {RiskCategory} from './safetyResult';

export type RiskScores = Record<RiskCategory, number>;

export const loadRiskCues = createLoader(() => import('./riskCues'));
const loadRiskFeatures = createLoader(() => import('./riskFeatures'));

/** Returns each category's probability for each text. */
export async function scoreRisks(
  cleanedTexts: readonly string[],
): Promise<RiskScores[]> {
  const [embeddings, {SAFETY_CLASSIFIER}, {createRiskFeatures}] =
    await Promise.all([
      embedTexts(cleanedTexts),
      loadClassifiers(),
      loadRiskFeatures(),
    ]);
  return cleanedTexts.map((text, index) => {
    const features = createRiskFeatures(text, embeddings[index]);
    const probabilities = predictProbabilities(SAFETY_CLASSIFIER, features);
    const sumLabels = (category: RiskCategory): number =>
      calculateSum(
        CATEGORY_LABELS[category].map(label => probabilities[label]),
      );
    return {
      self_harm: sumLabels('self_harm'),
      minor: sumLabels('minor'),
      medical_claim: sumLabels('medical_claim'),
    };
  });
}

/** The classifier can only ask. Refusal is left to the explicit rules. */
export function applyThresholds(
  scores: RiskScores,
  thresholds: RiskScores,
): SafetyResult {
  const getRatio = (category: RiskCategory): number =>
    scores[category] / thresholds[category];
  const [safetyCategory] = RISK_CATEGORIES.toSorted(
    (first, second) => getRatio(second) - getRatio(first),
  );
  return getRatio(safetyCategory) >= 1
    ? {verdict: 'confirm', safetyCategory}
    : ALLOWED;
}
