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
  const history = dry.slice();
  let echo = 0;
  for (let index = delay; index < dry.length; index++) {
    echo = DAMPING * echo + (1 - DAMPING) * history[index - delay];
    history[index] += feedback * echo;
    wet[index] += echo;
  }
}

function applyAllPass(samples: Float32Array, delay: number): Float32Array {
  const output = new Float32Array(samples.length);
  for (let index = delay; index < samples.length; index++) {
    output[index] =
      samples[index - delay] +
      ALL_PASS_GAIN * (output[index - delay] - samples[index]);
  }
  return output;
}

/** A small room (Schroeder reverberator). The result is REVERB_TAIL_SEC longer than `samples`. */
export function addReverb(samples: Float32Array): Float32Array {
  const output = new Float32Array(
    samples.length + REVERB_TAIL_SEC * SAMPLE_RATE_HZ,
  );
  output.set(samples);
  const echoes: Float32Array = new Float32Array(output.length);
  COMB_DELAYS.forEach(delay => addCombEchoes(echoes, output, delay));
  const wet = ALL_PASS_DELAYS.reduce(applyAllPass, echoes);
  for (let index = 0; index < output.length; index++) {
    output[index] += WET_GAIN * wet[index];
  }
  return output;
}
