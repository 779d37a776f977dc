import type {GuideClassifierName} from '@sotto/content/guide';

import {createMessageFeatures} from '../../functions/src/guide/engine/reading/messageFeatures';
import {createLoader} from '../../functions/src/text/createLoader';
import {loadConversationRows} from './readConversationRows';
import {readTrainingRows} from './readTrainingRows';
import type {TrainingRow} from './readTrainingRows';

const SITUATION_KINDS = ['issue', 'example'];

/** Each label is a kind, or a kind and a category: "belief.fraud". */
const loadRows = createLoader(async () => [
  ...(await readTrainingRows('replies')),
  ...(await loadConversationRows()),
]);

/** The same rows train all of the guide's text classifiers. */
export async function readGuideRows(
  name: GuideClassifierName,
): Promise<TrainingRow[]> {
  const kinds = name === 'situation' ? SITUATION_KINDS : [name];
  return (await loadRows()).flatMap(({label, cleanedText, features}) => {
    const [kind, category] = label.split('.');
    if (name !== 'replies' && !(category && kinds.includes(kind))) {
      return [];
    }
    return {
      label: name === 'replies' ? kind : category,
      cleanedText,
      features: createMessageFeatures(cleanedText, features.embedding),
    };
  });
}
