import type {Prediction} from './crossValidate';

function isInTop({row, ranking}: Prediction, rankCount: number): boolean {
  return ranking.slice(0, rankCount).some(({label}) => label === row.label);
}

function calculatePercentInTop(
  predictions: readonly Prediction[],
  rankCount: number,
): number {
  const hits = predictions.filter(prediction => isInTop(prediction, rankCount));
  return Number(((100 * hits.length) / predictions.length).toFixed(1));
}

function calculateFigures(
  withLabel: readonly Prediction[],
  predictedAsLabel: readonly Prediction[],
): Record<string, number> {
  return {
    rows: withLabel.length,
    'top-1 %': calculatePercentInTop(withLabel, 1),
    'top-3 %': calculatePercentInTop(withLabel, 3),
    'precision %': calculatePercentInTop(predictedAsLabel, 1),
  };
}

/** Prints each misclassified row as "expected -> predicted", then each label's figures. */
export function printPredictions(predictions: readonly Prediction[]): void {
  for (const {row, ranking} of predictions.filter(
    prediction => !isInTop(prediction, 1),
  )) {
    const [{label, probability}] = ranking;
    console.log(
      `${row.label} -> ${label} ${probability.toFixed(2)}: ${row.cleanedText}`,
    );
  }
  const labels = [...new Set(predictions.map(({row}) => row.label))];
  const labelFigures = labels.map(label => [
    label,
    calculateFigures(
      predictions.filter(({row}) => row.label === label),
      predictions.filter(({ranking}) => ranking[0].label === label),
    ),
  ]);
  console.table({
    ...Object.fromEntries(labelFigures),
    'all rows': calculateFigures(predictions, predictions),
  });
}
