import type {StockVoiceId} from '@sotto/domain/voices';
import {Matrix, solve} from 'ml-matrix';

import {loadVoiceModel} from '../model/voiceModel';
import type {CloneProfile} from '../render/cloneProfile';
import {measurePitchRange} from '../signal/statistics';
import type {AlignedSegment} from './alignSpeech';
import {pairFrames, type FramePair} from './pairFrames';

export interface FittedProfile {
  profile: CloneProfile;
  /** The root-mean-square cepstral error that remains. The base voice with the lowest suits best. */
  residual: number;
}

/** Pulls the map toward a constant offset where the recordings give little evidence. */
const RIDGE_PENALTY = 40;
/** Least squares predicts toward the mean, which blurs phones; this restores their contrast. */
const CONTRAST = 1.2;

/** Ridge regression of the cepstral error on the voice's cepstrum. Gain (coefficient 0) is left out. */
function fitCepstrumTransform(pairs: FramePair[]): {
  transform: number[][];
  residual: number;
} {
  const inputs = new Matrix(
    pairs.map(({voiceCepstrum}) => voiceCepstrum.slice(1)),
  );
  const errors = new Matrix(
    pairs.map(({cepstrumError}) => cepstrumError.slice(1)),
  );
  const inputMean = Matrix.columnVector(inputs.mean('column'));
  const speakerMean = Matrix.columnVector(errors.mean('column')).add(inputMean);
  inputs.center('column');
  errors.center('column');

  const identity = Matrix.eye(inputs.columns);
  const transposedInputs = inputs.transpose();
  const correction = solve(
    transposedInputs.mmul(inputs).add(Matrix.mul(identity, RIDGE_PENALTY)),
    transposedInputs.mmul(errors),
  );
  const weights = correction.transpose().add(identity).mul(CONTRAST);
  const constants = speakerMean.sub(weights.mmul(inputMean));
  return {
    transform: weights.addColumn(0, constants).to2DArray(),
    residual:
      errors.sub(inputs.mmul(correction)).norm() / Math.sqrt(pairs.length),
  };
}

/** Adapts the stock voice `baseVoiceId` to the speaker of `segments`. */
export function fitProfile(
  voiceDirectory: string,
  baseVoiceId: StockVoiceId,
  segments: AlignedSegment[],
): FittedProfile {
  const model = loadVoiceModel(voiceDirectory, baseVoiceId);
  const pairs = pairFrames(
    {model, formantRatio: 1, transformParameters: () => {}},
    segments,
  );
  const {transform, residual} = fitCepstrumTransform(pairs);
  return {
    profile: {
      formatVersion: 1,
      baseVoiceId,
      cepstrumTransform: transform,
      pitchRange: measurePitchRange(pairs.map(({speaker}) => speaker.pitchHz)),
    },
    residual,
  };
}
