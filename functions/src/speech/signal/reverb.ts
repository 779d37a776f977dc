import {SAMPLE_RATE_HZ} from './speechParameters';

/** The time in which the reverberation decays by 60 dB. */
export const REVERB_TAIL_SEC = 0.3;
const WET_GAIN = 0.03;
/** The share of the previous sample in each echo, which makes high frequencies decay sooner. */
const DAMPING = 0.4;
// Delays in samples. They are primes, so that echoes do not coincide.
const COMB_DELAYS = [557, 673, 787, 907];
const ALL_PASS_DELAYS = [127, 41];
const ALL_PASS_GAIN = 0.6;

/** Adds to `wet` the echoes of a low-pass feedback comb filter. */
function addCombEchoes(
  wet: Float32Array,
  dry: Float32Array,
  delay: number,
): void {
  const feedback = 0.001 ** (delay / SAMPLE_RATE_HZ / REVERB_TAIL_SEC);
  const delayLine = new Float64Array(delay);
  let echo = 0;
  for (let index = 0, offset = 0; index < dry.length; index++) {
    echo = DAMPING * echo + (1 - DAMPING) * delayLine[offset];
    delayLine[offset] = dry[index] + feedback * echo;
    wet[index] += echo;
    offset = offset + 1 < delay ? offset + 1 : 0;
  }
}

/** In place. Spreads each echo into many. */
function applyAllPass(samples: Float32Array, delay: number): void {
  const delayLine = new Float64Array(delay);
  for (let index = 0, offset = 0; index < samples.length; index++) {
    const input = samples[index];
    samples[index] = delayLine[offset] - ALL_PASS_GAIN * input;
    delayLine[offset] = input + ALL_PASS_GAIN * samples[index];
    offset = offset + 1 < delay ? offset + 1 : 0;
  }
}

/** A small room (Schroeder reverberator), in place. `samples` must end in REVERB_TAIL_SEC of silence. */
export function addReverb(samples: Float32Array): void {
  const wet = new Float32Array(samples.length);
  COMB_DELAYS.forEach(delay => addCombEchoes(wet, samples, delay));
  ALL_PASS_DELAYS.forEach(delay => applyAllPass(wet, delay));
  for (let index = 0; index < samples.length; index++) {
    samples[index] += WET_GAIN * wet[index];
  }
}
