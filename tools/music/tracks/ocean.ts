import {pickNumber, type Random} from '@sotto/domain/random';

import type {Composition} from '../Composition';
import {renderBrownNoise} from '../noise';
import {
  applyEnvelope,
  applyFilter,
  createFadeEnvelope,
  createRandomModulation,
  type Curve,
  getFadeGain,
  renderWhiteNoise,
} from '../signal';
import {addPanned, createSilence, mixLayers, type Stereo} from '../stereo';
import {getBarTimeSec, type Timeline} from '../timeline';

/** The part of a wave that breaks at one position along the shore. */
type WaveSegment = {
  startSec: number;
  riseSec: number;
  peakCutoffHz: number;
  gainDb: number;
  pan: number;
};

// About six waves a minute, the rate of slow breathing.
const WAVE_COUNT = 15;
const SEGMENT_DURATION_SEC = 15;
const SEGMENT_PANS = [-0.85, 0, 0.85];
const SEGMENT_FADE = createFadeEnvelope(SEGMENT_DURATION_SEC, 0.1, 4);

/** Each wave breaks from one side to the other. Wave -1 recedes as the file starts, so the seam lies between two waves. */
function scheduleSegments(timeline: Timeline, random: Random): WaveSegment[] {
  const waveIndices = Array.from(
    {length: WAVE_COUNT + 1},
    (_, index) => index - 1,
  );
  return waveIndices.flatMap(waveIndex => {
    const position = waveIndex + pickNumber(-0.13, 0.13, random);
    const waveStartSec = getBarTimeSec(timeline, position, WAVE_COUNT);
    const direction = random() < 0.5 ? -1 : 1;
    const size = random();
    return SEGMENT_PANS.map((pan, segmentIndex) => ({
      startSec: waveStartSec + segmentIndex * pickNumber(0.3, 0.55, random),
      riseSec: pickNumber(3, 4, random),
      peakCutoffHz: 700 + 600 * size,
      gainDb: 2 * size,
      pan: pan * direction,
    }));
  });
}

/** A raised-cosine rise to 1, then an exponential decay. */
function createWaveEnvelope(riseSec: number, decaySec: number): Curve {
  return timeSec =>
    timeSec < riseSec
      ? getFadeGain(timeSec / riseSec) ** 2
      : Math.exp((riseSec - timeSec) / decaySec);
}

/** Noise with amplitude modulation at the time scales of surges, splashes and bubbles. */
function renderTurbulence(bubbleDepth: number, random: Random): Float32Array {
  const durationSec = SEGMENT_DURATION_SEC;
  const modulations = [
    {durationSec, intervalSec: 0.6, depth: 0.25},
    {durationSec, intervalSec: 0.07, depth: 0.25},
    {durationSec, intervalSec: 0.004, depth: bubbleDepth},
  ].map(options => createRandomModulation(options, random));
  return applyEnvelope(renderWhiteNoise(durationSec, random), timeSec =>
    modulations.reduce(
      (gain, getModulation) => gain * getModulation(timeSec),
      SEGMENT_FADE(timeSec),
    ),
  );
}

/** The breaking water, which gets brighter as it gets louder. */
function renderBreaker(
  {riseSec, peakCutoffHz}: WaveSegment,
  random: Random,
): Float32Array {
  const getLevel = createWaveEnvelope(riseSec, 3.5);
  const noise = applyFilter(renderTurbulence(0.3, random), {
    mode: 'lowpass',
    getCutoffHz: timeSec => 300 + peakCutoffHz * getLevel(timeSec) ** 2,
    qFactor: 0.35,
  });
  return applyEnvelope(noise, getLevel);
}

/** The foam, which peaks after the breaker and rises in frequency as the water drains. */
function renderFoam({riseSec}: WaveSegment, random: Random): Float32Array {
  const delaySec = 1.8;
  const getLevel = createWaveEnvelope(riseSec, 3.2);
  const noise = applyFilter(renderTurbulence(0.9, random), {
    mode: 'bandpass',
    getCutoffHz: timeSec => 1200 + 300 * timeSec,
  });
  return applyEnvelope(noise, timeSec => getLevel(timeSec - delaySec));
}

function renderMix(timeline: Timeline, random: Random): Stereo {
  const {durationSec} = timeline;
  const breakers = createSilence(durationSec);
  const foam = createSilence(durationSec);
  for (const segment of scheduleSegments(timeline, random)) {
    addPanned(breakers, renderBreaker(segment, random), segment);
    addPanned(foam, renderFoam(segment, random), segment);
  }
  const distantSurf = renderBrownNoise(
    {durationSec, lowHz: 250, highHz: 1500},
    random,
  );
  return mixLayers([
    {audio: breakers, levelDb: 0},
    {audio: foam, levelDb: -9},
    {audio: distantSurf, levelDb: -1.5},
  ]);
}

export const ocean: Composition = {
  renderMix,
  reverb: {decaySec: 1.5, wetDb: -13},
  lowpassHz: 7500,
  levelingRatio: 0.35,
};
