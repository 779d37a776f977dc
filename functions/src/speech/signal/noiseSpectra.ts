import {createRandom, pickNumber} from '@sotto/domain/random';
import FFT from 'fft.js';

import {FRAME_SIZE} from './speechParameters';

/** About 2.5 s of noise. Bursts are drawn in random order, so no pattern repeats. */
const BURST_COUNT = 512;
/** Uniform noise of this amplitude has unit energy over one frame, like a unit pulse. */
const AMPLITUDE = Math.sqrt(3 / FRAME_SIZE);

/** Spectra of one-frame noise bursts that start at `startIndex`. They save one FFT in every period. */
export function createNoiseSpectra(
  fftSize: number,
  startIndex: number,
): Float32Array[] {
  const fft = new FFT(fftSize);
  const random = createRandom('noise');
  const burst = new Float64Array(fftSize);
  const spectrum = new Float64Array(2 * fftSize);
  return Array.from({length: BURST_COUNT}, () => {
    for (let index = 0; index < FRAME_SIZE; index++) {
      burst[startIndex + index] = pickNumber(-AMPLITUDE, AMPLITUDE, random);
    }
    fft.realTransform(spectrum, burst);
    return new Float32Array(spectrum.subarray(0, fftSize));
  });
}
