import {createGoalFeatures} from '../../functions/src/safety/goalFeatures';
import {hasRiskCue} from '../../functions/src/safety/riskCues';
import {createRiskFeatures} from '../../functions/src/safety/riskFeatures';
import type {TextFeatures} from '../../functions/src/text/linearClassifier';
import {loadConversationRows} from './readConversationRows';
import {readScriptLineRows} from './readScriptLineRows';
import {readTrainingRows} from './readTrainingRows';
import type {TrainingRow} from './readTrainingRows';

/** Guide replies without a risk cue teach little, so only one in this many is kept. */
const REPLY_SAMPLING_INTERVAL = 3;

function relabelRows(
  rows: readonly TrainingRow[],
  label: string,
): TrainingRow[] {
  return rows.map(row => ({...row, label}));
}

/** Keeps only the terms of `ownRows`, since the others would multiply the size of the weights file. */
function combineRows(
  ownRows: readonly TrainingRow[],
  harmlessRows: readonly TrainingRow[],
  createFeatures: (cleanedText: string, embedding: number[]) => TextFeatures,
): TrainingRow[] {
  const ownTerms = new Set(
    ownRows.flatMap(({cleanedText}) => createFeatures(cleanedText, []).stems),
  );
  return [...ownRows, ...harmlessRows].map(row => {
    const features = createFeatures(row.cleanedText, row.features.embedding);
    const stems = features.stems.filter(term => ownTerms.has(term));
    return {...row, features: {...features, stems}};
  });
}

export async function readSafetyRows(): Promise<TrainingRow[]> {
  const themeRows = await readTrainingRows('themes');
  const goalRows = (await readTrainingRows('goals')).filter(
    ({label}) => label === 'harmless',
  );
  const replyRows = (await readTrainingRows('replies')).filter(
    ({cleanedText}, index) =>
      index % REPLY_SAMPLING_INTERVAL === 0 || hasRiskCue(cleanedText),
  );
  return combineRows(
    await readTrainingRows('safety'),
    [
      ...relabelRows([...themeRows, ...goalRows], 'ordinary'),
      ...relabelRows(
        [...replyRows, ...(await loadConversationRows())],
        'reply',
      ),
      ...(await readScriptLineRows()),
    ],
    createRiskFeatures,
  );
}

export async function readGoalRows(): Promise<TrainingRow[]> {
  const themeRows = await readTrainingRows('themes');
  const allowedRows = (await readTrainingRows('safety')).filter(
    ({label}) => label === 'allow',
  );
  const aspirationRows = [
    ...(await readTrainingRows('replies')),
    ...(await loadConversationRows()),
  ].filter(({label}) => label.startsWith('aspiration'));
  return combineRows(
    await readTrainingRows('goals'),
    [
      ...relabelRows([...themeRows, ...allowedRows], 'ordinary'),
      ...relabelRows(aspirationRows, 'reply'),
    ],
    createGoalFeatures,
  );
}
