import type {Random} from '@sotto/domain/random';

import {convertDbToGain} from '../../functions/src/speech/signal/levels';
import {convolveSamples} from './convolution';
import {
  applyEnvelope,
  applyFilter,
  getFadeGain,
  normalizeRms,
  renderWhiteNoise,
} from './signal';
import {mapChannels, type Stereo} from './stereo';

export type ReverbOptions = {
  /** Time in which the tail decays by 60 dB. */
  decaySec: number;
  /** Broadband energy of the tail relative to the direct sound. Most of it lies in the midrange. */
  wetDb: number;
};

const PRE_DELAY_SEC = 0.02;
const ATTACK_SEC = 0.06;

/** The direct impulse, then decaying noise that darkens over time. The band-pass keeps the bass dry. */
function renderImpulseResponse(
  {decaySec, wetDb}: ReverbOptions,
  random: Random,
): Float32Array {
  const noise = applyFilter(renderWhiteNoise(decaySec, random), {
    mode: 'bandpass',
    getCutoffHz: timeSec => 900 * 0.3 ** (timeSec / decaySec),
    qFactor: 0.3,
  });
  const tail = applyEnvelope(
    noise,
    timeSec =>
      getFadeGain((timeSec - PRE_DELAY_SEC) / ATTACK_SEC) *
      convertDbToGain((-60 * timeSec) / decaySec),
  );
  const gain = convertDbToGain(wetDb) / Math.sqrt(tail.length);
  return normalizeRms(tail).map((sample, frame) =>
    frame === 0 ? 1 : sample * gain,
  );
}

/** Convolution reverb. Each channel has its own impulse response, which widens the image. */
export function applyReverb(
  audio: Stereo,
  options: ReverbOptions,
  random: Random,
): Stereo {
  return mapChannels(audio, channel =>
    convolveSamples(channel, renderImpulseResponse(options, random)),
  );
}
