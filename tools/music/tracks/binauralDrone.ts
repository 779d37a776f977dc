import type {Random} from '@sotto/domain/random';

import type {Composition} from '../Composition';
import {renderBrownNoise} from '../noise';
import {getFrequencyHz} from '../pitch';
import {createOscillator, interpolateValues, renderCurve} from '../signal';
import {mixLayers, type Stereo} from '../stereo';
import type {Timeline} from '../timeline';

const FUNDAMENTAL_HZ = getFrequencyHz('D2');
/** Frequency difference between the ears, for every harmonic. */
const BEAT_HZ = 4;

// `powers` are evenly spaced keyframes over the loop. No harmonic sounds at both
// ends: two copies of one sine would overlap at an arbitrary phase and could cancel.
const HARMONICS = [
  {frequencyRatio: 1, powers: [0, 0.15, 0.25, 0.2, 0.15, 0.25, 0.3]},
  {frequencyRatio: 2, powers: [0.7, 0.55, 0.4, 0.55, 0.45, 0.25, 0]},
  {frequencyRatio: 3, powers: [0, 0.15, 0.3, 0.1, 0.2, 0.4, 0.62]},
  {frequencyRatio: 4, powers: [0.25, 0.12, 0.03, 0.08, 0.17, 0.08, 0]},
  {frequencyRatio: 5, powers: [0, 0, 0.02, 0.06, 0, 0.02, 0.08]},
  {frequencyRatio: 6, powers: [0.05, 0.03, 0, 0.01, 0.03, 0, 0]},
];

function renderChannel(
  offsetHz: number,
  timeline: Timeline,
  random: Random,
): Float32Array {
  const partials = HARMONICS.map(({frequencyRatio, powers}) => ({
    getSample: createOscillator(
      FUNDAMENTAL_HZ * frequencyRatio + offsetHz,
      random,
    ),
    getGain: interpolateValues(
      powers.map(Math.sqrt),
      timeline.loopDurationSec / (powers.length - 1),
    ),
  }));
  return renderCurve(timeline.durationSec, timeSec => {
    const loopTimeSec = Math.max(timeSec - timeline.loopStartSec, 0);
    return partials.reduce(
      (sum, {getSample, getGain}) =>
        sum + getSample(timeSec) * getGain(loopTimeSec),
      0,
    );
  });
}

function renderMix(timeline: Timeline, random: Random): Stereo {
  const drone: Stereo = [
    renderChannel(-BEAT_HZ / 2, timeline, random),
    renderChannel(BEAT_HZ / 2, timeline, random),
  ];
  // Pure tones alone would not mask a subliminal's voice.
  const noise = renderBrownNoise(
    {durationSec: timeline.durationSec, lowHz: 200, highHz: 2000},
    random,
  );
  return mixLayers([
    {audio: drone, levelDb: 0},
    {audio: noise, levelDb: -13},
  ]);
}

export const binauralDrone: Composition = {
  renderMix,
  lowpassHz: 5000,
  levelingRatio: 1,
};
