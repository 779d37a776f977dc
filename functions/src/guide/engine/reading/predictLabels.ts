import {
  GUIDE_CLASSIFIERS,
  GUIDE_KEYWORDS,
  type GuideClassifierName,
} from '@sotto/content/guide';

import {embedTexts} from '../../../text/embedTexts';
import {
  calculateSoftmax,
  predictProbabilities,
} from '../../../text/linearClassifier';
import {memoize} from '../../../text/memoize';
import {createMessageFeatures} from './messageFeatures';
import {createKeyMatcher} from './patterns';

const KEYWORD_LOGIT = 1.8;
/** One turn reads a message with the same classifier in several contexts. */
const MAX_CACHED_TEXT_COUNT = 20;

interface LabelPrediction {
  probabilities: Record<string, number>;
  /** The labels for which the text has a keyword. */
  keywordLabels: string[];
}

function createPredictor(
  name: GuideClassifierName,
): (cleanedText: string) => Promise<LabelPrediction> {
  const listKeywordLabels = createKeyMatcher<string>(GUIDE_KEYWORDS[name]);
  return memoize(async cleanedText => {
    const [embedding] = await embedTexts([cleanedText]);
    const keywordLabels = listKeywordLabels(cleanedText);
    const probabilities = predictProbabilities(
      GUIDE_CLASSIFIERS[name],
      createMessageFeatures(cleanedText, embedding),
      label => (keywordLabels.includes(label) ? KEYWORD_LOGIT : 0),
    );
    return {probabilities, keywordLabels};
  }, MAX_CACHED_TEXT_COUNT);
}

const PREDICTORS = Object.fromEntries(
  (Object.keys(GUIDE_CLASSIFIERS) as GuideClassifierName[]).map(name => [
    name,
    createPredictor(name),
  ]),
);

/** `getContextLogit` adds evidence from the dialogue to a label. */
export async function predictLabels(
  name: GuideClassifierName,
  cleanedText: string,
  getContextLogit: (label: string) => number = () => 0,
): Promise<LabelPrediction> {
  const {probabilities, keywordLabels} = await PREDICTORS[name](cleanedText);
  const labels = Object.keys(probabilities);
  const values = calculateSoftmax(
    labels.map(
      label => Math.log(probabilities[label]) + getContextLogit(label),
    ),
  );
  return {
    probabilities: Object.fromEntries(
      labels.map((label, index) => [label, values[index]]),
    ),
    keywordLabels,
  };
}
