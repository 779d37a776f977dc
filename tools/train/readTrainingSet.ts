import {addBigrams} from '../../functions/src/text/linearClassifier';
import {readHistoryRows} from './readConversationRows';
import {readGuideRows} from './readGuideRows';
import {readGoalRows, readSafetyRows} from './readSafetyRows';
import {readSlotRows} from './readSlotRows';
import {readTrainingRows} from './readTrainingRows';
import type {TrainingRow} from './readTrainingRows';

/** `slots` reads the weights of `themes` and `goals`, so it comes after them. */
export const CLASSIFIER_NAMES = [
  'themes',
  'safety',
  'goals',
  'slots',
  'history',
  'replies',
  'situation',
  'feeling',
  'belief',
  'origin',
  'protection',
  'aspiration',
  'question',
] as const;
export type ClassifierName = (typeof CLASSIFIER_NAMES)[number];

/** The terms teach words and idioms that the sentences lack. */
async function readThemeRows(): Promise<TrainingRow[]> {
  const rows = [
    ...(await readTrainingRows('themes')),
    ...(await readTrainingRows('themeTerms')),
  ];
  return rows.map(row => ({
    ...row,
    features: addBigrams(row.features, row.cleanedText),
  }));
}

export async function readTrainingSet(
  name: ClassifierName,
): Promise<TrainingRow[]> {
  switch (name) {
    case 'themes':
      return readThemeRows();
    case 'safety':
      return readSafetyRows();
    case 'goals':
      return readGoalRows();
    case 'slots':
      return readSlotRows();
    case 'history':
      return readHistoryRows();
    default:
      return readGuideRows(name);
  }
}
