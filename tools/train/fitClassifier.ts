import type {Classifier, ClassWeights} from '@sotto/content/classifiers';

import type {TrainingRow} from './readTrainingRows';
import {solveLogisticRegression} from './solveLogisticRegression';
import type {SparseRow} from './solveLogisticRegression';

const MIN_STEM_ROW_COUNT = 2;
const MIN_STORED_STEM_WEIGHT = 0.05;

function listFrequentStems(rows: readonly TrainingRow[]): string[] {
  const rowCounts = new Map<string, number>();
  for (const stem of rows.flatMap(({features}) => features.stems)) {
    rowCounts.set(stem, (rowCounts.get(stem) ?? 0) + 1);
  }
  return [...rowCounts]
    .filter(([, rowCount]) => rowCount >= MIN_STEM_ROW_COUNT)
    .map(([stem]) => stem)
    .sort();
}

/**
 * Column 0 is the bias. The embedding's columns follow, then one column for each stem.
 * Every label gets the same total weight, whatever its row count.
 */
function createSparseRows(
  rows: readonly TrainingRow[],
  labels: string[],
  stems: string[],
): SparseRow[] {
  const stemIndexes = new Map(stems.map((stem, index) => [stem, index]));
  return labels.flatMap((label, labelIndex) => {
    const labelRows = rows.filter(row => row.label === label);
    return labelRows.map(({features}) => {
      const denseValues = [1, ...features.embedding];
      const stemColumns = features.stems
        .flatMap(stem => stemIndexes.get(stem) ?? [])
        .map(stemIndex => denseValues.length + stemIndex);
      const stemValues = stemColumns.map(() => features.stemValue);
      return {
        columns: new Int32Array([...denseValues.keys(), ...stemColumns]),
        values: new Float64Array([...denseValues, ...stemValues]),
        labelIndex,
        weight: 1 / (labelRows.length * labels.length),
      };
    });
  });
}

function createClassWeights(
  vector: Float64Array,
  stems: string[],
): ClassWeights {
  const [bias, ...values] = Array.from(vector, value =>
    Number(value.toFixed(2)),
  );
  const embeddingSize = values.length - stems.length;
  return {
    bias,
    embeddingWeights: values.slice(0, embeddingSize),
    stemWeights: Object.fromEntries(
      stems
        .map((stem, index) => [stem, values[embeddingSize + index]] as const)
        .filter(([, weight]) => Math.abs(weight) >= MIN_STORED_STEM_WEIGHT),
    ),
  };
}

/** Fits a multinomial logistic regression. Deterministic. */
export function fitClassifier(
  rows: readonly TrainingRow[],
  l2Penalty: number,
): Classifier<string> {
  const labels = [...new Set(rows.map(({label}) => label))].sort();
  const stems = listFrequentStems(rows);
  const columnCount = 1 + rows[0].features.embedding.length + stems.length;
  const weights = solveLogisticRegression(
    createSparseRows(rows, labels, stems),
    {labelCount: labels.length, columnCount},
    l2Penalty,
  );
  return Object.fromEntries(
    labels.map((label, index) => [
      label,
      createClassWeights(weights[index], stems),
    ]),
  );
}
