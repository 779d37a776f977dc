import {addBigrams} from '../../functions/src/text/linearClassifier';
import {createSafetyRows} from './createSafetyRows';
import {readTrainingRows} from './readTrainingRows';
import type {TrainingRow} from './readTrainingRows';

export const CLASSIFIER_NAMES = [
  'themes',
  'replies',
  'safety',
  'goals',
] as const;
export type ClassifierName = (typeof CLASSIFIER_NAMES)[number];

async function readLabelRows(
  name: ClassifierName,
  label: string,
): Promise<TrainingRow[]> {
  return (await readTrainingRows(name)).filter(row => row.label === label);
}

/** The harmless rows of the other classifiers, which serve as negative rows for `name`. */
async function readOrdinaryRows(name: ClassifierName): Promise<TrainingRow[]> {
  switch (name) {
    case 'safety':
      return [
        ...(await readTrainingRows('themes')),
        ...(await readLabelRows('goals', 'harmless')),
        ...(await readTrainingRows('replies')),
      ];
    case 'goals':
      return [
        ...(await readTrainingRows('themes')),
        ...(await readLabelRows('safety', 'allow')),
      ];
    default:
      return [];
  }
}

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
  if (name === 'themes') {
    return readThemeRows();
  }
  const ordinaryRows = await readOrdinaryRows(name);
  const rows = [
    ...(await readTrainingRows(name)),
    ...ordinaryRows.map(row => ({...row, label: 'ordinary'})),
  ];
  return name === 'safety' ? createSafetyRows(rows) : rows;
}
