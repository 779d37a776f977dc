import type {Classifier, ClassWeights} from '@sotto/content/classifiers';

import {calculateSoftmax} from '../../functions/src/text/linearClassifier';
import type {TextFeatures} from '../../functions/src/text/linearClassifier';

const ITERATION_COUNT = 300;
const LEARNING_RATE = 2;
const MOMENTUM = 0.95;
const MIN_STEM_ROW_COUNT = 2;
const MIN_STORED_STEM_WEIGHT = 0.05;

export interface TrainingRow {
  label: string;
  features: TextFeatures;
}

/** Column 0 is the bias. The embedding's columns follow, then one column for each stem. */
interface SparseRow {
  columns: Int32Array;
  values: Float64Array;
  labelIndex: number;
  /** Gives every label the same total weight, whatever its row count. */
  weight: number;
}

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

function createSparseRows(
  rows: readonly TrainingRow[],
  labels: string[],
  stems: string[],
): SparseRow[] {
  return rows.map(({label, features}) => {
    const denseValues = [1, ...features.embedding];
    const stemColumns = features.stems
      .filter(stem => stems.includes(stem))
      .map(stem => denseValues.length + stems.indexOf(stem));
    const stemValues = stemColumns.map(() => features.stemValue);
    const labelRowCount = rows.filter(row => row.label === label).length;
    return {
      columns: Int32Array.from([...denseValues.keys(), ...stemColumns]),
      values: Float64Array.from([...denseValues, ...stemValues]),
      labelIndex: labels.indexOf(label),
      weight: 1 / (labelRowCount * labels.length),
    };
  });
}

function calculateDotProduct(vector: Float64Array, row: SparseRow): number {
  let sum = 0;
  for (let index = 0; index < row.columns.length; index++) {
    sum += vector[row.columns[index]] * row.values[index];
  }
  return sum;
}

/** The gradient of the weighted cross-entropy plus the L2 penalty, one vector for each label. */
function calculateGradients(
  weights: Float64Array[],
  rows: SparseRow[],
  l2Penalty: number,
): Float64Array[] {
  const gradients = weights.map(vector =>
    vector.map(value => value * l2Penalty),
  );
  for (const row of rows) {
    const logits = weights.map(vector => calculateDotProduct(vector, row));
    calculateSoftmax(logits).forEach((probability, labelIndex) => {
      const target = labelIndex === row.labelIndex ? 1 : 0;
      const error = (probability - target) * row.weight;
      const gradient = gradients[labelIndex];
      for (let index = 0; index < row.columns.length; index++) {
        gradient[row.columns[index]] += error * row.values[index];
      }
    });
  }
  return gradients;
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

/** Multinomial logistic regression by full-batch gradient descent with momentum. Deterministic. */
export function fitClassifier(
  rows: readonly TrainingRow[],
  l2Penalty: number,
): Classifier<string> {
  const labels = [...new Set(rows.map(({label}) => label))].sort();
  const stems = listFrequentStems(rows);
  const sparseRows = createSparseRows(rows, labels, stems);
  const columnCount = 1 + rows[0].features.embedding.length + stems.length;
  const weights = labels.map(() => new Float64Array(columnCount));
  const velocities = labels.map(() => new Float64Array(columnCount));
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradients = calculateGradients(weights, sparseRows, l2Penalty);
    velocities.forEach((velocity, labelIndex) => {
      for (let column = 0; column < columnCount; column++) {
        velocity[column] =
          MOMENTUM * velocity[column] -
          LEARNING_RATE * gradients[labelIndex][column];
        weights[labelIndex][column] += velocity[column];
      }
    });
  }
  return Object.fromEntries(
    labels.map((label, index) => [
      label,
      createClassWeights(weights[index], stems),
    ]),
  );
}
