import {
  applyBiquad,
  designHighPass,
  designHighShelf,
  designPeak,
} from './biquad';
import {limitPeaks, softenSibilants} from './dynamics';
import {applyBlockGains, convertDbToGain} from './levels';
import {measureLoudnessLufs} from './loudness';
import {addReverb, REVERB_TAIL_SEC} from './reverb';
import {SAMPLE_RATE_HZ} from './speechParameters';

const TARGET_LOUDNESS_LUFS = -18;
/** Leaves 2 dB below -1 dBTP for inter-sample peaks and AAC overshoot. */
const PEAK_CEILING_DB = -3;

/** Removes rumble, adds warmth and takes the edge off the vocoder's top octave. */
const EQUALIZER = [
  designHighPass(55),
  designPeak(200, 1.5),
  designHighShelf(8000, -2),
];

function normalizeLoudness(samples: Float32Array): void {
  const loudnessLufs = measureLoudnessLufs(samples);
  if (!Number.isFinite(loudnessLufs)) {
    throw new Error(`Synthesized line is silent: loudnessLufs=${loudnessLufs}`);
  }
  const gain = convertDbToGain(TARGET_LOUDNESS_LUFS - loudnessLufs);
  applyBlockGains(samples, [gain], samples.length);
}

/**
 * Masters one line, and throws when it is silent. Each line is brought to the target loudness by
 * itself, so lines can be encoded in parallel and any script in any voice meets the target.
 */
export function masterSpeech(speech: Float32Array): Float32Array {
  const samples = new Float32Array(
    speech.length + REVERB_TAIL_SEC * SAMPLE_RATE_HZ,
  );
  samples.set(speech);
  EQUALIZER.forEach(filter => applyBiquad(samples, filter));
  normalizeLoudness(samples);
  softenSibilants(samples);
  addReverb(samples);
  normalizeLoudness(samples);
  limitPeaks(samples, PEAK_CEILING_DB);
  return samples;
}
