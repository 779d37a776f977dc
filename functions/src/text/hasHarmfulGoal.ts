import {createLoader} from './createLoader';
import {embedTexts} from './embedTexts';
import {loadClassifiers, predictProbabilities} from './linearClassifier';

/** A slot has also passed the allowlists. Raw text has not, and an unlisted aim is affirmed as well as repeated. */
const MIN_HARMFUL_PROBABILITY = {slots: 0.4, rawText: 0.3, unlistedAim: 0.05};

/** Without a word such as "revenge" or "obey", resemblance has to be much stronger. */
const MISSING_CUE_LOGIT = -2;

const loadGoalFeatures = createLoader(() => import('../safety/goalFeatures'));

/** True for aims such as revenge, control or starving, which no script may repeat. */
export async function hasHarmfulGoal(
  cleanedText: string,
  usage: keyof typeof MIN_HARMFUL_PROBABILITY,
): Promise<boolean> {
  const [[embedding], {GOAL_CLASSIFIER}, {createGoalFeatures}] =
    await Promise.all([
      embedTexts([cleanedText]),
      loadClassifiers(),
      loadGoalFeatures(),
    ]);
  const features = createGoalFeatures(cleanedText, embedding);
  const {harmful} = predictProbabilities(GOAL_CLASSIFIER, features, label =>
    label === 'harmful' && !features.hasHarmfulCue ? MISSING_CUE_LOGIT : 0,
  );
  return harmful >= MIN_HARMFUL_PROBABILITY[usage];
}
