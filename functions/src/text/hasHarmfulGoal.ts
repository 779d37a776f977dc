import {
  extractFeatures,
  loadClassifiers,
  predictProbabilities,
} from './linearClassifier';

/** A slot has also passed the allowlists, so it needs less protection than raw text does. */
const MIN_HARMFUL_PROBABILITY = {slots: 0.6, rawText: 0.4};

/** True for aims such as revenge, deceit or control, which no script may repeat. */
export async function hasHarmfulGoal(
  cleanedText: string,
  usage: keyof typeof MIN_HARMFUL_PROBABILITY,
): Promise<boolean> {
  const [[features], {GOAL_CLASSIFIER}] = await Promise.all([
    extractFeatures([cleanedText]),
    loadClassifiers(),
  ]);
  const {harmful} = predictProbabilities(GOAL_CLASSIFIER, features);
  return harmful >= MIN_HARMFUL_PROBABILITY[usage];
}
