import type {ClassifierName} from './readTrainingSet';

export interface FitOptions {
  /** A lower penalty gives sharper probabilities, so review the classifier's thresholds with it. */
  l2Penalty: number;
  /** What gets an equal share of the loss: each label, whatever its row count, or each row. */
  weighting: 'label' | 'row';
  /** Scales each stem by this times its inverse document frequency, so that rare words count most. */
  idfScale: number | null;
  minStemRowCount: number;
  /** Smaller stem weights are dropped, which bounds the file size. */
  minStoredStemWeight: number;
}

const DEFAULT_OPTIONS: FitOptions = {
  l2Penalty: 0.0003,
  weighting: 'label',
  idfScale: null,
  minStemRowCount: 2,
  minStoredStemWeight: 0.05,
};

export const FIT_OPTIONS: Record<ClassifierName, FitOptions> = {
  themes: {
    l2Penalty: 0.00005,
    weighting: 'row',
    idfScale: 0.7,
    minStemRowCount: 1,
    minStoredStemWeight: 0.5,
  },

  replies: DEFAULT_OPTIONS,

  safety: {
    ...DEFAULT_OPTIONS,
    l2Penalty: 0.00005,
    idfScale: 0.2,
    minStoredStemWeight: 0.2,
  },
  goals: {...DEFAULT_OPTIONS, l2Penalty: 0.00005, minStoredStemWeight: 0.1},
};
