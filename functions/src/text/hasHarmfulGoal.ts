import {
  extractFeatures,
  loadClassifiers,
  predictProbabilities,
} from './linearClassifier';

const MIN_HARMFUL_PROBABILITY = 0.5;

/** True for aims such as revenge, deceit or control, which no script may repeat. */
export async function hasHarmfulGoal(cleanedText: string): Promise<boolean> {
  const [[features], {GOAL_CLASSIFIER}] = await Promise.all([
    extractFeatures([cleanedText]),
    loadClassifiers(),
  ]);
  const {harmful} = predictProbabilities(GOAL_CLASSIFIER, features);
  return harmful >= MIN_HARMFUL_PROBABILITY;
}
