import type {PitchRange} from '@sotto/content/voices';
import {calculateSum} from '@sotto/domain/pacing';
import type {Limits} from '@sotto/domain/schemas';

export function calculateMean(values: number[]): number {
  return calculateSum(values) / values.length;
}

/** Ignores unvoiced frames (0). Uses quartiles, because pitch tracking makes occasional octave errors. */
export function measurePitchRange(pitchesHz: number[]): PitchRange {
  const sortedHz = Float64Array.from(pitchesHz)
    .filter(pitchHz => pitchHz > 0)
    .sort();
  const [lowerHz, medianHz, upperHz] = [0.25, 0.5, 0.75].map(
    fraction => sortedHz[Math.floor(sortedHz.length * fraction)],
  );
  return {medianHz, interquartileOctaves: Math.log2(upperHz / lowerHz)};
}

export function calculateDotProduct(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

export function clampValue(value: number, {min, max}: Limits): number {
  return Math.min(max, Math.max(min, value));
}
