import FFT from 'fft.js';
import {PitchDetector} from 'pitchy';

import {convertMelPositionToHz} from '../signal/melSpectrum';
import {CEPSTRUM_LENGTH, SAMPLE_RATE_HZ} from '../signal/speechParameters';
import {calculateDotProduct, clampValue} from '../signal/statistics';

const PITCH_WINDOW_SIZE = 1024;
const MIN_PITCH_CLARITY = 0.8;
const PITCH_LIMITS_HZ = {min: 60, max: 450};

const FFT_SIZE = 2048;
const BINS_PER_HZ = FFT_SIZE / SAMPLE_RATE_HZ;
const PERIODS_PER_WINDOW = 3;
const UNVOICED_RESOLUTION_HZ = 200;
/** The envelope is held constant outside this band, which headsets and phone microphones cut. */
const BAND_LIMITS_HZ = {min: 100, max: 7000};

const GRID_SIZE = 128;
/** Equally spaced on the mel axis, from 0 to 1. */
const GRID_POSITIONS = Float64Array.from(
  {length: GRID_SIZE},
  (_, index) => (index + 0.5) / GRID_SIZE,
);
const GRID_FREQUENCIES_HZ = GRID_POSITIONS.map(position =>
  clampValue(convertMelPositionToHz(position), BAND_LIMITS_HZ),
);
const COSINE_TRANSFORM = Array.from({length: CEPSTRUM_LENGTH}, (_, order) =>
  GRID_POSITIONS.map(
    position =>
      ((order === 0 ? 1 : 2) * Math.cos(order * Math.PI * position)) /
      GRID_SIZE,
  ),
);

const pitchDetector = PitchDetector.forFloat32Array(PITCH_WINDOW_SIZE);
const fft = new FFT(FFT_SIZE);
const windowedSamples = new Float64Array(FFT_SIZE);
/** Interleaved [real, imaginary]. */
const spectrum = new Float64Array(2 * FFT_SIZE);

/** The McLeod pitch method. Returns 0 where `samples` are unvoiced. */
export function measurePitchHz(samples: Float32Array, timeSec: number): number {
  const startIndex =
    Math.round(timeSec * SAMPLE_RATE_HZ) - PITCH_WINDOW_SIZE / 2;
  if (startIndex < 0 || startIndex + PITCH_WINDOW_SIZE > samples.length) {
    return 0;
  }
  const [pitchHz, clarity] = pitchDetector.findPitch(
    samples.subarray(startIndex, startIndex + PITCH_WINDOW_SIZE),
    SAMPLE_RATE_HZ,
  );
  const isPlausible =
    pitchHz > PITCH_LIMITS_HZ.min && pitchHz < PITCH_LIMITS_HZ.max;
  return isPlausible && clarity > MIN_PITCH_CLARITY ? pitchHz : 0;
}

/** Transforms a Hann window of `samples` into `spectrum`. */
function transformWindow(
  samples: Float32Array,
  centerIndex: number,
  halfLength: number,
): void {
  windowedSamples.fill(0);
  for (let offset = -halfLength; offset <= halfLength; offset++) {
    const weight = 1 + Math.cos((Math.PI * offset) / halfLength);
    windowedSamples[offset + halfLength] =
      weight * (samples[centerIndex + offset] ?? 0);
  }
  fft.realTransform(spectrum, windowedSamples);
}

function measureLogAmplitude(centerHz: number, bandwidthHz: number): number {
  const startBin = Math.round((centerHz - bandwidthHz / 2) * BINS_PER_HZ);
  const binCount = Math.round(bandwidthHz * BINS_PER_HZ);
  let energy = Number.EPSILON;
  for (let bin = startBin; bin < startBin + binCount; bin++) {
    energy += spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
  }
  return Math.log(energy) / 2;
}

/**
 * The mel-cepstrum at `timeSec`. The window spans three pitch periods and the spectrum is averaged
 * over one harmonic spacing, so the result describes the vocal tract and not the pitch.
 */
export function measureCepstrum(
  samples: Float32Array,
  timeSec: number,
  pitchHz: number,
): number[] {
  const resolutionHz = Math.max(
    pitchHz || UNVOICED_RESOLUTION_HZ,
    PITCH_LIMITS_HZ.min,
  );
  const halfLength = Math.round(
    (PERIODS_PER_WINDOW * SAMPLE_RATE_HZ) / resolutionHz / 2,
  );
  transformWindow(samples, Math.round(timeSec * SAMPLE_RATE_HZ), halfLength);
  // There is no energy to measure below the first harmonic.
  const logSpectrum = GRID_FREQUENCIES_HZ.map(frequencyHz =>
    measureLogAmplitude(Math.max(frequencyHz, resolutionHz), resolutionHz),
  );
  return COSINE_TRANSFORM.map(basis => calculateDotProduct(basis, logSpectrum));
}
