import {pickNumber, type Random} from '@sotto/domain/random';

import type {Canvas, Point} from './types';

const MAX_SEGMENT_COUNT = 120;

/** Frequencies are in cycles across the canvas. The weights add up to 1. */
const HARMONICS = [
  {frequency: 0.8, weight: 0.56},
  {frequency: 1.9, weight: 0.28},
  {frequency: 4.3, weight: 0.12},
  {frequency: 9.7, weight: 0.04},
];

/** Maps a horizontal position, 0 at the left edge and 1 at the right, to [-1, 1]. */
export type Wave = (position: number) => number;

/** A sum of four periodic terms with seeded phases; sines unless `waveform` is given. */
export function createWave(random: Random, waveform = Math.sin): Wave {
  const terms = HARMONICS.map(({frequency, weight}) => ({
    weight,
    angularFrequency: 2 * Math.PI * frequency * pickNumber(0.8, 1.25, random),
    phase: pickNumber(0, 2 * Math.PI, random),
  }));
  return position =>
    terms.reduce(
      (sum, {weight, angularFrequency, phase}) =>
        sum + weight * waveform(angularFrequency * position + phase),
      0,
    );
}

/** Ridged noise: inverted rectified sines, whose cusps read as mountain peaks. */
export function createPeakWave(random: Random): Wave {
  return createWave(random, angle => 1 - 2 * Math.abs(Math.sin(angle)));
}

/** Samples `getY` from the left edge (position 0) to the right edge (position 1). */
export function sampleOutline(
  canvas: Canvas,
  getY: (position: number) => number,
): Point[] {
  const segmentCount = Math.round(MAX_SEGMENT_COUNT * canvas.density);
  return Array.from({length: segmentCount + 1}, (_, index) => {
    const position = index / segmentCount;
    return {x: position * canvas.width, y: getY(position)};
  });
}
