import type {Random} from '@sotto/domain/random';

import {applyFilter, renderWhiteNoise} from './signal';
import {addSamples, createStereo, type Stereo} from './stereo';

// Fully uncorrelated channels sound hollow on headphones, so both contain a common signal.
const COMMON_SIGNAL_GAIN = 0.7;

/** Stereo noise that is flat below `lowHz`, and falls 6 dB an octave up to `highHz` and 12 dB above. */
export function renderBrownNoise(
  {
    durationSec,
    lowHz,
    highHz,
  }: {durationSec: number; lowHz: number; highHz: number},
  random: Random,
): Stereo {
  // This cutoff and Q put the filter's two real poles at lowHz and highHz.
  const cutoffHz = Math.sqrt(lowHz * highHz);
  const qFactor = cutoffHz / (lowHz + highHz);
  const commonNoise = renderWhiteNoise(durationSec, random);
  return createStereo(() => {
    const noise = renderWhiteNoise(durationSec, random);
    addSamples(noise, commonNoise, 0, COMMON_SIGNAL_GAIN);
    return applyFilter(noise, {
      mode: 'lowpass',
      getCutoffHz: () => cutoffHz,
      qFactor,
    });
  });
}
