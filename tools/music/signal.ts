import {pickNumber, type Random} from '@sotto/domain/random';

import {measurePower} from '../../functions/src/speech/signal/levels';

export const SAMPLE_RATE_HZ = 44_100;

/** A value as a function of the time since the start of a signal. */
export type Curve = (timeSec: number) => number;

type FilterOptions = {
  mode: 'lowpass' | 'bandpass';
  getCutoffHz: Curve;
  qFactor?: number;
};

export function countFrames(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function calculateRms(samples: Float32Array): number {
  return Math.sqrt(measurePower(samples));
}

export function normalizeRms(samples: Float32Array): Float32Array {
  const gain = 1 / calculateRms(samples);
  return samples.map(sample => sample * gain);
}

export function renderCurve(durationSec: number, curve: Curve): Float32Array {
  return new Float32Array(countFrames(durationSec)).map((_, frame) =>
    curve(frame / SAMPLE_RATE_HZ),
  );
}

export function renderWhiteNoise(
  durationSec: number,
  random: Random,
): Float32Array {
  return renderCurve(durationSec, () => pickNumber(-1, 1, random));
}

export function applyEnvelope(
  samples: Float32Array,
  getGain: Curve,
): Float32Array {
  return samples.map(
    (sample, frame) => sample * getGain(frame / SAMPLE_RATE_HZ),
  );
}

/** Equal-power (quarter-sine) fade: 0 up to `progress` = 0, and 1 from `progress` = 1. */
export function getFadeGain(progress: number): number {
  return progress >= 1 ? 1 : Math.sin((Math.PI / 2) * Math.max(progress, 0));
}

export function createFadeEnvelope(
  durationSec: number,
  attackSec: number,
  releaseSec: number,
): Curve {
  return timeSec =>
    getFadeGain(timeSec / attackSec) *
    getFadeGain((durationSec - timeSec) / releaseSec);
}

/** A sine wave with a random phase. */
export function createOscillator(frequencyHz: number, random: Random): Curve {
  const phaseCycles = random();
  return timeSec =>
    Math.sin(2 * Math.PI * (frequencyHz * timeSec + phaseCycles));
}

/** Linear interpolation of `values`, which are `intervalSec` apart. Holds the last value. */
export function interpolateValues(
  values: number[],
  intervalSec: number,
): Curve {
  return timeSec => {
    const position = Math.min(timeSec / intervalSec, values.length - 1);
    const index = Math.floor(position);
    return (
      values[index] +
      (values[Math.ceil(position)] - values[index]) * (position - index)
    );
  };
}

/** A multiplier that moves to a new random value within 1 ± `depth` every `intervalSec`. */
export function createRandomModulation(
  {
    durationSec,
    intervalSec,
    depth,
  }: {durationSec: number; intervalSec: number; depth: number},
  random: Random,
): Curve {
  const values = Array.from(
    {length: Math.ceil(durationSec / intervalSec) + 1},
    () => pickNumber(1 - depth, 1 + depth, random),
  );
  return interpolateValues(values, intervalSec);
}

/** Two-pole state-variable filter with trapezoidal integrators, which is stable under a cutoff sweep. */
export function applyFilter(
  samples: Float32Array,
  {mode, getCutoffHz, qFactor = 0.5}: FilterOptions,
): Float32Array {
  let bandState = 0;
  let lowState = 0;
  return samples.map((sample, frame) => {
    const cutoffHz = getCutoffHz(frame / SAMPLE_RATE_HZ);
    const gain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
    const band =
      (bandState + gain * (sample - lowState)) /
      (1 + gain * (gain + 1 / qFactor));
    const low = lowState + gain * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    return mode === 'lowpass' ? low : band;
  });
}
