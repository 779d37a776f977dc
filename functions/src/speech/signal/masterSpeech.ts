import {
  applyBiquad,
  designHighPass,
  designHighShelf,
  designPeak,
} from './biquad';
import {limitPeaks, softenSibilants} from './dynamics';
import {applyGain, convertDbToGain} from './levels';
import {measureLoudnessLufs} from './loudness';
import {addReverb} from './reverb';

const TARGET_LOUDNESS_LUFS = -18;
/** Leaves 2 dB below -1 dBTP for inter-sample peaks and AAC overshoot. */
const PEAK_CEILING_DB = -3;

/** Removes rumble, adds warmth and takes the edge off the vocoder's top octave. */
const EQUALIZER = [
  designHighPass(55),
  designPeak(200, 1.5),
  designHighShelf(8000, -2),
];

function normalizeLoudness(samples: Float32Array): Float32Array {
  const loudnessLufs = measureLoudnessLufs(samples);
  if (!Number.isFinite(loudnessLufs)) {
    throw new Error(`Synthesized line is silent: loudnessLufs=${loudnessLufs}`);
  }
  return applyGain(
    samples,
    convertDbToGain(TARGET_LOUDNESS_LUFS - loudnessLufs),
  );
}

/**
 * Masters one line, and throws when it is silent. Each line is brought to the target loudness by
 * itself, so lines can be encoded in parallel and any script in any voice meets the target.
 */
export function masterSpeech(samples: Float32Array): Float32Array {
  const equalized = normalizeLoudness(EQUALIZER.reduce(applyBiquad, samples));
  const reverberated = addReverb(softenSibilants(equalized));
  return limitPeaks(normalizeLoudness(reverberated), PEAK_CEILING_DB);
}
