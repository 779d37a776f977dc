import {pickItem, pickNumber, type Random} from '@sotto/domain/random';

import type {Composition} from '../Composition';
import {renderBrownNoise} from '../noise';
import {
  applyEnvelope,
  applyFilter,
  createRandomModulation,
  type Curve,
  getFadeGain,
  normalizeRms,
  renderCurve,
  renderWhiteNoise,
} from '../signal';
import {addPanned, createSilence, mixLayers, type Stereo} from '../stereo';
import type {Timeline} from '../timeline';

type DropLayer = {
  renderDrop: (frequencyHz: number, random: Random) => Float32Array;
  dropsPerSec: number;
  rangeHz: [min: number, max: number];
  levelDb: number;
};

const DROP_DURATION_SEC = 0.05;
const DROP_VARIANT_COUNT = 600;
// Drops fall at different distances from the listener.
const DROP_GAIN_RANGE_DB = 20;

const DROP_LAYERS: DropLayer[] = [
  // Distant drops, too dense to tell apart.
  {
    renderDrop: renderImpact,
    dropsPerSec: 1500,
    rangeHz: [600, 9000],
    levelDb: 0,
  },
  // Nearby leaves.
  {
    renderDrop: renderImpact,
    dropsPerSec: 90,
    rangeHz: [900, 6000],
    levelDb: -3,
  },
  // Large drops on soil and wood.
  {renderDrop: renderImpact, dropsPerSec: 25, rangeHz: [250, 900], levelDb: -9},
  // Puddles.
  {
    renderDrop: renderBubble,
    dropsPerSec: 5,
    rangeHz: [1100, 3600],
    levelDb: -20,
  },
];

/** A noise burst through the resonance of the surface that the drop hits. */
function renderImpact(frequencyHz: number, random: Random): Float32Array {
  const decaySec = pickNumber(0.0015, 0.006, random);
  const burst = applyEnvelope(
    renderWhiteNoise(DROP_DURATION_SEC, random),
    createDropEnvelope(decaySec),
  );
  return applyFilter(burst, {
    mode: 'bandpass',
    getCutoffHz: () => frequencyHz,
    qFactor: pickNumber(0.7, 2.5, random),
  });
}

/** The resonance of an entrained air bubble: a damped sine whose frequency rises as it surfaces. */
function renderBubble(frequencyHz: number, random: Random): Float32Array {
  const chirpRate = pickNumber(2, 6, random);
  const chirp = renderCurve(DROP_DURATION_SEC, timeSec =>
    Math.sin(2 * Math.PI * frequencyHz * timeSec * (1 + chirpRate * timeSec)),
  );
  return applyEnvelope(chirp, createDropEnvelope(10 / frequencyHz));
}

function createDropEnvelope(decaySec: number): Curve {
  return timeSec =>
    getFadeGain(timeSec / 0.0005) * Math.exp(-timeSec / decaySec);
}

/** A drop with unit RMS, at a log-uniform frequency within the layer's range. */
function renderDropVariant(
  {renderDrop, rangeHz: [minHz, maxHz]}: DropLayer,
  random: Random,
): Float32Array {
  return normalizeRms(renderDrop(minHz * (maxHz / minHz) ** random(), random));
}

/** Drops arrive as a Poisson process whose rate follows `getIntensity`. */
function renderDrops(
  layer: DropLayer,
  durationSec: number,
  getIntensity: Curve,
  random: Random,
): Stereo {
  const variants = Array.from({length: DROP_VARIANT_COUNT}, () =>
    renderDropVariant(layer, random),
  );
  const output = createSilence(durationSec);
  let startSec = 0;
  while (startSec < durationSec) {
    addPanned(output, pickItem(variants, random), {
      startSec,
      gainDb: pickNumber(-DROP_GAIN_RANGE_DB, 0, random),
      pan: Math.cos(Math.PI * random()),
    });
    startSec -=
      Math.log(1 - random()) / (layer.dropsPerSec * getIntensity(startSec));
  }
  return output;
}

function renderMix({durationSec}: Timeline, random: Random): Stereo {
  const getIntensity = createRandomModulation(
    {durationSec, intervalSec: 7, depth: 0.35},
    random,
  );
  const dropLayers = DROP_LAYERS.map(layer => ({
    audio: renderDrops(layer, durationSec, getIntensity, random),
    levelDb: layer.levelDb,
  }));
  const ambience = renderBrownNoise(
    {durationSec, lowHz: 250, highHz: 4000},
    random,
  );
  return mixLayers([...dropLayers, {audio: ambience, levelDb: 1}]);
}

export const rain: Composition = {
  renderMix,
  reverb: {decaySec: 0.7, wetDb: -14},
  lowpassHz: 7500,
  levelingRatio: 0.2,
};
