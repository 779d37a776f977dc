import {addBigrams} from '../../functions/src/text/linearClassifier';
import {readGuideRows} from './readGuideRows';
import {readGoalRows, readSafetyRows} from './readSafetyRows';
import {readTrainingRows} from './readTrainingRows';
import type {TrainingRow} from './readTrainingRows';

export const CLASSIFIER_NAMES = [
  'themes',
  'safety',
  'goals',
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

export function readTrainingSet(name: ClassifierName): Promise<TrainingRow[]> {
  switch (name) {
    case 'themes':
      return readThemeRows();
    case 'safety':
      return readSafetyRows();
    case 'goals':
      return readGoalRows();
    default:
      return readGuideRows(name);
  }
}
