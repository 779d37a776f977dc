import {convertDbToGain} from '../../functions/src/speech/signal/levels';
import {
  applyEnvelope,
  calculateRms,
  countFrames,
  type Curve,
  getFadeGain,
} from './signal';

export type Stereo = [left: Float32Array, right: Float32Array];

/** `pan` runs from -1 (left) to 1 (right). */
type Placement = {startSec: number; gainDb: number; pan: number};

/** `levelDb` is the RMS level of the layer in the mix. */
type Layer = {audio: Stereo; levelDb: number};

export function createStereo(renderChannel: () => Float32Array): Stereo {
  return [renderChannel(), renderChannel()];
}

export function createSilence(durationSec: number): Stereo {
  return createStereo(() => new Float32Array(countFrames(durationSec)));
}

export function mapChannels(
  [left, right]: Stereo,
  transform: (channel: Float32Array) => Float32Array,
): Stereo {
  return [transform(left), transform(right)];
}

export function applyStereoEnvelope(audio: Stereo, getGain: Curve): Stereo {
  return mapChannels(audio, channel => applyEnvelope(channel, getGain));
}

/** Adds `source` to `target` in place and drops what falls past the end of `target`. */
export function addSamples(
  target: Float32Array,
  source: Float32Array,
  startSec: number,
  gain: number,
): void {
  const startFrame = countFrames(startSec);
  const frameCount = Math.min(source.length, target.length - startFrame);
  for (let frame = 0; frame < frameCount; frame++) {
    target[startFrame + frame] += source[frame] * gain;
  }
}

/** Adds the mono `source` in place, with equal-power panning. */
export function addPanned(
  [left, right]: Stereo,
  source: Float32Array,
  {startSec, gainDb, pan}: Placement,
): void {
  const gain = convertDbToGain(gainDb);
  addSamples(left, source, startSec, gain * getFadeGain((1 - pan) / 2));
  addSamples(right, source, startSec, gain * getFadeGain((1 + pan) / 2));
}

export function mixLayers(layers: Layer[]): Stereo {
  const mix = createStereo(() => new Float32Array(layers[0].audio[0].length));
  for (const {audio, levelDb} of layers) {
    const rms = Math.hypot(...audio.map(calculateRms)) / Math.SQRT2;
    const gain = convertDbToGain(levelDb) / rms;
    audio.forEach((channel, index) => addSamples(mix[index], channel, 0, gain));
  }
  return mix;
}
