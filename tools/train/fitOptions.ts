import type {ClassifierName} from './readTrainingSet';

export interface FitOptions {
  /** A lower penalty gives sharper probabilities, so review the classifier's thresholds with it. */
  l2Penalty: number;
  /** The mean residual at which the fit stops. */
  tolerance: number;
  /** From 0, where each row has an equal share of the loss, to 1, where each label has. */
  labelBalance: number;
  /** Scales each stem by this times its inverse document frequency, so that rare words count most. */
  idfScale: number | null;
  minStemRowCount: number;
  /** Smaller stem weights are dropped, which bounds the file size. */
  minStoredStemWeight: number;
}

const DEFAULT_OPTIONS: FitOptions = {
  l2Penalty: 0.0003,
  tolerance: 0.002,
  labelBalance: 1,
  idfScale: null,
  minStemRowCount: 2,
  minStoredStemWeight: 0.05,
};

const CATEGORY_OPTIONS: FitOptions = {
  ...DEFAULT_OPTIONS,
  l2Penalty: 0.000025,
  idfScale: 0.2,
  minStoredStemWeight: 0.35,
};

export const FIT_OPTIONS: Record<ClassifierName, FitOptions> = {
  themes: {
    ...DEFAULT_OPTIONS,
    l2Penalty: 0.00005,
    labelBalance: 0,
    idfScale: 0.7,
    minStemRowCount: 1,
    minStoredStemWeight: 0.5,
  },
  slots: {
    ...DEFAULT_OPTIONS,
    l2Penalty: 0.00003,
    tolerance: 0.01,
    labelBalance: 0,
    minStoredStemWeight: 0.1,
  },
  history: {...DEFAULT_OPTIONS, l2Penalty: 0.001},
  replies: {
    ...CATEGORY_OPTIONS,
    l2Penalty: 0.000002,
    tolerance: 0.03,
    labelBalance: 0.15,
    minStoredStemWeight: 0.7,
  },
  situation: {
    ...CATEGORY_OPTIONS,
    l2Penalty: 0.000006,
    minStoredStemWeight: 0.5,
  },
  feeling: CATEGORY_OPTIONS,
  belief: CATEGORY_OPTIONS,
  origin: CATEGORY_OPTIONS,
  protection: CATEGORY_OPTIONS,
  aspiration: CATEGORY_OPTIONS,
  question: CATEGORY_OPTIONS,

  safety: {
    ...DEFAULT_OPTIONS,
    l2Penalty: 0.000001,
    tolerance: 0.003,
    labelBalance: 0.25,
    idfScale: 0.2,
    // The many small weights of ordinary words add up to the evidence against a cue.
    minStoredStemWeight: 0.25,
  },
  goals: {...DEFAULT_OPTIONS, l2Penalty: 0.00005, minStoredStemWeight: 0.1},
};
