import {expect, test} from 'vitest';

import {
  addBigrams,
  createFeatures,
  predictProbabilities,
} from '../../functions/src/text/linearClassifier';
import {crossValidate} from './crossValidate';
import {fitClassifier} from './fitClassifier';
import type {FitOptions} from './fitOptions';
import type {TrainingRow} from './readTrainingRows';

const OPTIONS: FitOptions = {
  l2Penalty: 0.001,
  tolerance: 0.002,
  labelBalance: 0,
  idfScale: null,
  minStemRowCount: 1,
  minStoredStemWeight: 0,
};

function createRow(label: string, cleanedText: string): TrainingRow {
  const features = addBigrams(createFeatures(cleanedText, []), cleanedText);
  return {label, cleanedText, features};
}

const ROWS = [
  createRow('sleep', 'my pillow'),
  createRow('sleep', 'my night'),
  createRow('money', 'my rent'),
  createRow('money', 'my debt'),
  createRow('money', 'my loan'),
];
const AMBIGUOUS_ROWS = ['sleep', 'sleep', 'sleep', 'money'].map(label =>
  createRow(label, 'worry'),
);

test('a stem predicts the label of its rows', () => {
  const classifier = fitClassifier(ROWS, OPTIONS);

  const {sleep} = predictProbabilities(
    classifier,
    createFeatures('pillow', []),
  );

  expect(sleep).toBeGreaterThan(0.9);
});

test('the same rows give the same weights', () => {
  expect(fitClassifier(ROWS, OPTIONS)).toEqual(fitClassifier(ROWS, OPTIONS));
});

test.each([
  [0, 0.75],
  [1, 0.5],
] as const)(
  'with labelBalance=%d, a label with three of four identical rows converges to %d',
  (labelBalance, expectedProbability) => {
    const classifier = fitClassifier(AMBIGUOUS_ROWS, {
      ...OPTIONS,
      labelBalance,
    });

    const {sleep} = predictProbabilities(
      classifier,
      AMBIGUOUS_ROWS[0].features,
    );

    expect(sleep).toBeCloseTo(expectedProbability, 2);
  },
);

test('with idfScale, a stem that every row has gets weight 0', () => {
  const {money} = fitClassifier(ROWS, {...OPTIONS, idfScale: 1});

  expect(money.stemWeights.my).toBe(0);
});

test('a bigram that one row has is not stored', () => {
  const {money} = fitClassifier(ROWS, OPTIONS);

  expect(money.stemWeights).not.toHaveProperty('my rent');
});

test('cross-validation predicts a row without training on it', () => {
  const [pillowPrediction] = crossValidate(ROWS, OPTIONS);

  expect(pillowPrediction.ranking[0].label).toBe('money');
});
