import type {Classifier, ClassWeights} from '@sotto/content/classifiers';
import {calculateSum} from '@sotto/domain/pacing';

import type {FitOptions} from './fitOptions';
import type {TrainingRow} from './readTrainingRows';
import {solveLogisticRegression} from './solveLogisticRegression';
import type {SparseRow} from './solveLogisticRegression';

/** Most bigrams occur in one row only, and would multiply the file size. */
const MIN_BIGRAM_ROW_COUNT = 2;

/** By stem. Column 0 is the bias, the embedding's columns follow, and the stems' come last. */
type StemColumns = Map<string, {column: number; scale: number}>;

function createStemColumns(
  rows: readonly TrainingRow[],
  {minStemRowCount, idfScale}: FitOptions,
): StemColumns {
  const rowCounts = new Map<string, number>();
  for (const stem of rows.flatMap(({features}) => features.stems)) {
    rowCounts.set(stem, (rowCounts.get(stem) ?? 0) + 1);
  }
  const frequentStems = [...rowCounts].filter(
    ([stem, rowCount]) =>
      rowCount >= (stem.includes(' ') ? MIN_BIGRAM_ROW_COUNT : minStemRowCount),
  );
  const firstColumn = 1 + rows[0].features.embedding.length;
  return new Map(
    frequentStems.map(([stem, rowCount], index) => {
      const scale =
        idfScale === null ? 1 : idfScale * Math.log(rows.length / rowCount);
      return [stem, {column: firstColumn + index, scale}];
    }),
  );
}

function createSparseVector(
  {features}: TrainingRow,
  stemColumns: StemColumns,
): Pick<SparseRow, 'columns' | 'values'> {
  const denseValues = [1, ...features.embedding];
  const entries = features.stems.flatMap(stem => stemColumns.get(stem) ?? []);
  return {
    columns: new Int32Array([
      ...denseValues.keys(),
      ...entries.map(({column}) => column),
    ]),
    values: new Float64Array([
      ...denseValues,
      ...entries.map(({scale}) => scale * features.stemValue),
    ]),
  };
}

function roundWeight(weight: number): number {
  return Number(weight.toFixed(2));
}

/** A stored stem weight includes the stem's scale, so prediction needs no document frequencies. */
function createClassWeights(
  vector: Float64Array,
  stemColumns: StemColumns,
  {minStoredStemWeight}: FitOptions,
): ClassWeights {
  const denseWeights = vector.subarray(0, vector.length - stemColumns.size);
  const [bias, ...embeddingWeights] = Array.from(denseWeights, roundWeight);
  const stemWeights = [...stemColumns]
    .map(
      ([stem, {column, scale}]) =>
        [stem, roundWeight(vector[column] * scale)] as const,
    )
    .filter(([, weight]) => Math.abs(weight) >= minStoredStemWeight)
    .sort(([first], [second]) => (first < second ? -1 : 1));
  return {bias, embeddingWeights, stemWeights: Object.fromEntries(stemWeights)};
}

/** Fits a multinomial logistic regression. Deterministic. */
export function fitClassifier(
  rows: readonly TrainingRow[],
  options: FitOptions,
): Classifier<string> {
  const labels = [...new Set(rows.map(({label}) => label))].sort();
  const stemColumns = createStemColumns(rows, options);
  const rowGroups = labels.map(label =>
    rows.filter(row => row.label === label),
  );
  const totalWeight = calculateSum(
    rowGroups.map(({length}) => length ** (1 - options.labelBalance)),
  );
  const sparseRows = rowGroups.flatMap((labelRows, labelIndex) => {
    const weight = labelRows.length ** -options.labelBalance / totalWeight;
    return labelRows.map(row => ({
      ...createSparseVector(row, stemColumns),
      labelIndex,
      weight,
    }));
  });
  const columnCount = 1 + rows[0].features.embedding.length + stemColumns.size;
  const vectors = solveLogisticRegression(
    sparseRows,
    {labelCount: labels.length, columnCount},
    options,
  );
  return Object.fromEntries(
    labels.map((label, index) => [
      label,
      createClassWeights(vectors[index], stemColumns, options),
    ]),
  );
}
