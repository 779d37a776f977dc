import {pickNumber, type Random} from '@sotto/domain/random';

import type {Composition} from '../Composition';
import {getFrequencyHz} from '../pitch';
import {renderProgression} from '../progression';
import {
  applyEnvelope,
  createFadeEnvelope,
  createOscillator,
  type Curve,
  renderCurve,
} from '../signal';
import {addPanned, createSilence, mixLayers, type Stereo} from '../stereo';
import {getBarTimeSec, type Timeline} from '../timeline';

/** A vibration mode. `decaySec` is its exponential time constant. */
type Mode = {frequencyRatio: number; gain: number; decaySec: number};

const STRUCK_MODES: Mode[] = [
  {frequencyRatio: 1, gain: 1, decaySec: 8},
  {frequencyRatio: 2.83, gain: 0.4, decaySec: 5},
  {frequencyRatio: 5.34, gain: 0.13, decaySec: 2.5},
  {frequencyRatio: 8.4, gain: 0.04, decaySec: 1.2},
];
const RUBBED_MODES: Mode[] = [
  {frequencyRatio: 1, gain: 1, decaySec: Infinity},
  {frequencyRatio: 2.83, gain: 0.04, decaySec: Infinity},
];

// D major pentatonic has no semitones, so overlapping fundamentals stay consonant.
const STRUCK_PITCHES =
  'A3 D4 E4 F#4 D4 B3 E4 A4 D4 A3 F#4 E4 B3 D4 F#4 A4 D4 B3 A3 E4 B3'.split(
    ' ',
  );
const RUBBED_CHORDS = [
  'D2 D3',
  'B2 F#3',
  'G2 D3',
  'A2 D3',
  'B2 F#3',
  'G2 D3',
  'A2 E3',
];
const RUBBED_VOICES = [
  {gainDb: -4, pan: -0.2},
  {gainDb: 0, pan: 0.1},
];
const STRIKE_DURATION_SEC = 22;
const STRIKE_ENVELOPE = createFadeEnvelope(STRIKE_DURATION_SEC, 0.15, 8);

/** A bowl's asymmetry splits each mode into two close frequencies, which beat. */
function createModeCurve(
  fundamentalHz: number,
  {frequencyRatio, gain, decaySec}: Mode,
  random: Random,
): Curve {
  const frequencyHz = fundamentalHz * frequencyRatio;
  const beatHz = frequencyHz * pickNumber(0.002, 0.004, random);
  const getLower = createOscillator(frequencyHz, random);
  const getUpper = createOscillator(frequencyHz + beatHz, random);
  return timeSec =>
    gain *
    Math.exp(-timeSec / decaySec) *
    (getLower(timeSec) + 0.3 * getUpper(timeSec));
}

/** Modal synthesis. */
function renderBowl(
  modes: Mode[],
  pitch: string,
  durationSec: number,
  random: Random,
): Float32Array {
  const curves = modes.map(mode =>
    createModeCurve(getFrequencyHz(pitch), mode, random),
  );
  return renderCurve(durationSec, timeSec =>
    curves.reduce((sum, curve) => sum + curve(timeSec), 0),
  );
}

function renderStrikes(timeline: Timeline, random: Random): Stereo {
  const output = createSilence(timeline.durationSec);
  // The extra strike in bar -1 is still ringing when the file starts.
  ['F#4', ...STRUCK_PITCHES].forEach((pitch, index) => {
    const barPosition = index - 1 + pickNumber(0.3, 0.55, random);
    const bowl = renderBowl(STRUCK_MODES, pitch, STRIKE_DURATION_SEC, random);
    addPanned(output, applyEnvelope(bowl, STRIKE_ENVELOPE), {
      startSec: getBarTimeSec(timeline, barPosition, STRUCK_PITCHES.length),
      gainDb: pickNumber(-1, 1, random),
      pan: (index % 2 === 0 ? 1 : -1) * pickNumber(0.1, 0.45, random),
    });
  });
  return output;
}

function renderMix(timeline: Timeline, random: Random): Stereo {
  const rubbedBowls = renderProgression(
    {
      chords: RUBBED_CHORDS,
      voices: RUBBED_VOICES,
      instrument: (pitch, durationSec) =>
        renderBowl(RUBBED_MODES, pitch, durationSec, random),
      legatoSec: 4,
    },
    timeline,
    random,
  );
  return mixLayers([
    {audio: renderStrikes(timeline, random), levelDb: 0},
    {audio: rubbedBowls, levelDb: -2},
  ]);
}

export const singingBowls: Composition = {
  renderMix,
  reverb: {decaySec: 5, wetDb: -15},
  lowpassHz: 5000,
  levelingRatio: 0.6,
};
