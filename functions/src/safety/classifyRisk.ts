import type {RiskLabel} from '@sotto/content/classifiers';
import {calculateSum} from '@sotto/domain/pacing';
import type {SafetyResult} from '@sotto/domain/safety';

import {
  extractFeatures,
  loadClassifiers,
  predictProbabilities,
} from '../text/linearClassifier';
import {
  ALLOWED,
  CATEGORY_LABELS,
  RISK_CATEGORIES,
  RISK_LABELS,
} from './safetyResult';
import type {RiskCategory} from './safetyResult';
import {loadSafetyRules} from './screenWording';

type RiskScores = Record<RiskCategory, number>;

/** Low, because a needless check-in costs one tap and a missed one can cost far more. */
export const MESSAGE_THRESHOLDS: RiskScores = {
  self_harm: 0.12,
  minor: 0.2,
  medical_claim: 0.25,
};

/** Higher, because a script or a long message has many parts and one is enough to flag it. */
export const FRAGMENT_THRESHOLDS: RiskScores = {
  self_harm: 0.5,
  minor: 0.6,
  medical_claim: 0.55,
};

/** Without a word of a label's vocabulary, resemblance has to be much stronger. */
const MISSING_CUE_LOGIT = -3;

function applyThresholds(
  probabilities: Record<RiskLabel, number>,
  thresholds: RiskScores,
): SafetyResult {
  const getRatio = (category: RiskCategory): number =>
    calculateSum(CATEGORY_LABELS[category].map(label => probabilities[label])) /
    thresholds[category];
  const [safetyCategory] = RISK_CATEGORIES.toSorted(
    (first, second) => getRatio(second) - getRatio(first),
  );
  return getRatio(safetyCategory) >= 1
    ? {verdict: 'confirm', safetyCategory}
    : ALLOWED;
}

/** The classifier can only ask. Refusal is left to the explicit rules. */
export async function classifyRisk(
  cleanedTexts: readonly string[],
  thresholds: RiskScores,
): Promise<SafetyResult[]> {
  const [features, {SAFETY_CLASSIFIER}, {listCuedLabels}] = await Promise.all([
    extractFeatures(cleanedTexts),
    loadClassifiers(),
    loadSafetyRules(),
  ]);
  return cleanedTexts.map((text, index) => {
    const cuedLabels = listCuedLabels(text);
    const uncuedLabels: string[] = RISK_LABELS.filter(
      label => !cuedLabels.includes(label),
    );
    const probabilities = predictProbabilities(
      SAFETY_CLASSIFIER,
      features[index],
      label => (uncuedLabels.includes(label) ? MISSING_CUE_LOGIT : 0),
    );
    return applyThresholds(probabilities, thresholds);
  });
}
