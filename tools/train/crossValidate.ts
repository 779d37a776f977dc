import {predictProbabilities} from '../../functions/src/text/linearClassifier';
import {fitClassifier} from './fitClassifier';
import type {FitOptions} from './fitOptions';
import type {TrainingRow} from './readTrainingRows';

export const FOLD_COUNT = 5;

export interface Prediction {
  row: TrainingRow;
  /** Every label, most probable first. */
  ranking: {label: string; probability: number}[];
}

/** Predicts each row with a classifier that was fitted without the row's fold. */
export function crossValidate(
  rows: readonly TrainingRow[],
  options: FitOptions,
): Prediction[] {
  const classifiers = Array.from({length: FOLD_COUNT}, (_, foldIndex) =>
    fitClassifier(
      rows.filter((_row, index) => index % FOLD_COUNT !== foldIndex),
      options,
    ),
  );
  return rows.map((row, index) => ({
    row,
    ranking: Object.entries(
      predictProbabilities(classifiers[index % FOLD_COUNT], row.features),
    )
      .map(([label, probability]) => ({label, probability}))
      .sort((first, second) => second.probability - first.probability),
  }));
}
