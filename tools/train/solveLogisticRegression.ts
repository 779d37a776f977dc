import {createRandom, shuffleItems} from '@sotto/domain/random';

import {calculateSoftmax} from '../../functions/src/text/linearClassifier';

const SHUFFLE_SEED = 1;
const MAX_EPOCH_COUNT = 2000;
/** Most labels are improbable for a row, and skipping their updates halves an epoch. */
const MIN_UPDATED_RESIDUAL = 0.00005;

export interface SparseRow {
  columns: Int32Array;
  values: Float64Array;
  labelIndex: number;
  /** The row's share of the loss. The weights of all rows sum to 1. */
  weight: number;
}

interface DualRow extends SparseRow {
  /** One for each label. At the optimum, each equals the target minus the probability. */
  dualVariables: Float64Array;
  /** The change in one of the row's logits for a unit change in its dual variable. */
  logitGain: number;
}

function calculateDotProduct(
  vector: Float64Array,
  {columns, values}: SparseRow,
): number {
  let sum = 0;
  for (let index = 0; index < columns.length; index++) {
    sum += vector[columns[index]] * values[index];
  }
  return sum;
}

function addScaledRow(
  vector: Float64Array,
  {columns, values}: SparseRow,
  scale: number,
): void {
  for (let index = 0; index < columns.length; index++) {
    vector[columns[index]] += scale * values[index];
  }
}

function calculateLogitGain(row: SparseRow, l2Penalty: number): number {
  const squaredLength = row.values.reduce((sum, value) => sum + value ** 2, 0);
  return (row.weight * squaredLength) / l2Penalty;
}

/**
 * The curvature of the cross-entropy is at most 2p(1 - p), and a step leaves the label's error
 * between its current value and the dual variable. Sizing it by that bound prevents overshoot.
 */
function calculateStepSize(
  {logitGain}: DualRow,
  error: number,
  dualVariable: number,
): number {
  const maxError = Math.max(Math.abs(error), Math.abs(dualVariable));
  return 1 / (1 + logitGain * Math.min(0.5, 2 * maxError));
}

/** Updates the row's dual variables and `weights`, and returns the row's distance from the optimum. */
function updateRow(
  weights: Float64Array[],
  row: DualRow,
  l2Penalty: number,
): number {
  const logits = weights.map(vector => calculateDotProduct(vector, row));
  let totalResidual = 0;
  calculateSoftmax(logits).forEach((probability, labelIndex) => {
    const target = labelIndex === row.labelIndex ? 1 : 0;
    const error = target - probability;
    const dualVariable = row.dualVariables[labelIndex];
    const residual = error - dualVariable;
    if (Math.abs(residual) >= MIN_UPDATED_RESIDUAL) {
      const step = calculateStepSize(row, error, dualVariable) * residual;
      row.dualVariables[labelIndex] += step;
      addScaledRow(weights[labelIndex], row, (step * row.weight) / l2Penalty);
      totalResidual += Math.abs(residual);
    }
  });
  return totalResidual;
}

/**
 * Minimizes the weighted cross-entropy plus the L2 penalty by stochastic dual coordinate ascent
 * (Shalev-Shwartz and Zhang, 2013). Returns one weight vector for each label. Deterministic.
 */
export function solveLogisticRegression(
  rows: readonly SparseRow[],
  {labelCount, columnCount}: {labelCount: number; columnCount: number},
  {l2Penalty, tolerance}: {l2Penalty: number; tolerance: number},
): Float64Array[] {
  const weights = Array.from(
    {length: labelCount},
    () => new Float64Array(columnCount),
  );
  const dualRows = rows.map(row => ({
    ...row,
    dualVariables: new Float64Array(labelCount),
    logitGain: calculateLogitGain(row, l2Penalty),
  }));
  const random = createRandom(SHUFFLE_SEED);
  for (let epoch = 0; epoch < MAX_EPOCH_COUNT; epoch++) {
    let meanResidual = 0;
    for (const row of shuffleItems(dualRows, random)) {
      meanResidual += row.weight * updateRow(weights, row, l2Penalty);
    }
    if (meanResidual < tolerance) {
      return weights;
    }
  }
  throw new Error(
    `The fit did not converge in ${MAX_EPOCH_COUNT} epochs with l2Penalty=${l2Penalty}`,
  );
}
