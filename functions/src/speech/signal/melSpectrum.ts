import FFT from 'fft.js';

import {SAMPLE_RATE_HZ, WARPING_ALPHA} from './speechParameters';

/** The phase response of a first-order all-pass filter, in radians. `-alpha` gives the inverse. */
export function warpFrequency(radians: number, alpha: number): number {
  return (
    radians +
    2 * Math.atan2(alpha * Math.sin(radians), 1 - alpha * Math.cos(radians))
  );
}

const FFT_SIZE = 128;
const BIN_COUNT = FFT_SIZE / 2;

/** `position` runs from 0 to 1 along the mel-warped axis. */
export function convertMelPositionToHz(position: number): number {
  const radians = warpFrequency(Math.PI * position, -WARPING_ALPHA);
  return (radians * SAMPLE_RATE_HZ) / (2 * Math.PI);
}

const BIN_FREQUENCIES_HZ = Float64Array.from(
  {length: BIN_COUNT + 1},
  (_, bin) => convertMelPositionToHz(bin / BIN_COUNT),
);

const fft = new FFT(FFT_SIZE);
const paddedCepstrum = new Float64Array(FFT_SIZE);
const logSpectrum = new Float64Array(2 * FFT_SIZE);

/** The power above `minFrequencyHz` of unit-variance noise filtered by the envelope `cepstrum`. */
export function calculatePower(
  cepstrum: Float64Array,
  minFrequencyHz = 0,
): number {
  paddedCepstrum.set(cepstrum);
  fft.realTransform(logSpectrum, paddedCepstrum);
  let power = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    if (BIN_FREQUENCIES_HZ[bin] >= minFrequencyHz) {
      const bandwidthHz = BIN_FREQUENCIES_HZ[bin + 1] - BIN_FREQUENCIES_HZ[bin];
      power += bandwidthHz * Math.exp(2 * logSpectrum[2 * bin]);
    }
  }
  return power / (SAMPLE_RATE_HZ / 2);
}
