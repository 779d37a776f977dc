import {pickNumber, type Random} from '@sotto/domain/random';

import type {Composition} from '../Composition';
import {type Instrument, loadInstrument} from '../instruments';
import {getFrequencyHz, getMidiNote} from '../pitch';
import {renderProgression} from '../progression';
import {applyEnvelope, applyFilter, createFadeEnvelope} from '../signal';
import {addPanned, createSilence, mixLayers, type Stereo} from '../stereo';
import {getBarTimeSec, type Timeline} from '../timeline';

type Hand = 'left' | 'right';
type Note = {pitch: string; hand: Hand; barIndex: number; beatIndex: number};

// E flat major. One token a beat; a dot is a rest.
const BARS: Record<Hand, string>[] = [
  // Theme: two four-bar phrases, each ending on a half cadence.
  {left: 'Eb2 Bb2 G3 . Bb3 .', right: 'Eb4 . . G4 . Bb4'},
  {left: 'Ab2 Eb3 C4 . Eb4 .', right: 'C5 . . Bb4 . G4'},
  {left: 'G2 Eb3 Bb3 . Eb4 .', right: 'Bb4 . . . . G4'},
  {left: 'Bb2 F3 C4 . D4 .', right: 'F4 . . . . .'},
  {left: 'C3 G3 Bb3 . Eb4 .', right: '. . . G4 . Bb4'},
  {left: 'Ab2 Eb3 C4 . Eb4 .', right: 'Eb5 . . C5 . Bb4'},
  {left: 'F2 C3 Ab3 . Eb4 .', right: 'C5 . . G4 . .'},
  {left: 'Bb2 F3 Bb3 . D4 .', right: 'F4 . . . . .'},
  // Middle section: rises to F5, then descends over a stepwise bass.
  {left: 'G2 D3 Bb3 . F4 .', right: '. . . Bb4 . D5'},
  {left: 'Ab2 Eb3 C4 . G4 .', right: 'Eb5 . . . . Bb4'},
  {left: 'C3 G3 Eb4 . G4 .', right: 'C5 . . Eb5 . F5'},
  {left: 'Bb2 G3 D4 . F4 .', right: 'D5 . . Bb4 . .'},
  {left: 'Ab2 Eb3 Bb3 . C4 .', right: 'C5 . . Eb5 . C5'},
  {left: 'G2 Eb3 Bb3 . Eb4 .', right: 'Bb4 . . G4 . .'},
  {left: 'F2 C3 Ab3 . C4 .', right: 'Ab4 . . F4 . Eb4'},
  {left: 'Bb2 F3 C4 . D4 .', right: 'F4 . . . . .'},
  // Reprise. The last beat is a rest, so an early or late loop sounds like rubato.
  {left: 'C3 G3 Bb3 . Eb4 .', right: '. . . G4 . Bb4'},
  {left: 'Ab2 Eb3 C4 . Eb4 .', right: 'C5 . . Bb4 . G4'},
  {left: 'G2 Eb3 Bb3 . Eb4 .', right: 'Bb4 . . G4 . .'},
  {left: 'F2 C3 Ab3 . C4 .', right: 'G4 . . F4 . Eb4'},
  {left: 'Bb2 F3 C4 . Bb3 .', right: 'Eb4 . . F4 . .'},
];

const BEATS_PER_BAR = 6;
// The melody is louder than the accompaniment and slightly behind it.
const HANDS = {
  left: {gainDb: -4, delaySec: 0},
  right: {gainDb: 0, delaySec: 0.07},
};
// Long enough to remove the hammer transient.
const ATTACK_SEC = 0.03;
const ONSET_REDUCTION = 0.75;
const ONSET_RECOVERY_SEC = 1.5;
const PEDAL_RELEASE_SEC = 2;
const RUBATO_DEPTH_BARS = 0.015;
const PAD_VOICES = [
  {gainDb: 0, pan: 0.4},
  {gainDb: 0, pan: -0.4},
];

function parseNotes(hand: Hand): Note[] {
  return BARS.flatMap((bar, barIndex) =>
    bar[hand]
      .split(' ')
      .map((pitch, beatIndex) => ({pitch, hand, barIndex, beatIndex})),
  ).filter(({pitch}) => pitch !== '.');
}

/** The tempo is slowest around each bar line and fastest in the middle of the bar. */
function getRubatoPosition({barIndex, beatIndex}: Note): number {
  const fraction = beatIndex / BEATS_PER_BAR;
  return (
    barIndex + fraction + RUBATO_DEPTH_BARS * Math.sin(2 * Math.PI * fraction)
  );
}

/** Imitates a felted piano: fewer upper partials, and an onset closer in level to the sustain. */
function renderSoftNote(
  piano: Instrument,
  pitch: string,
  durationSec: number,
): Float32Array {
  const cutoffHz = 600 + 2 * getFrequencyHz(pitch);
  const filtered = applyFilter(piano(pitch, durationSec), {
    mode: 'lowpass',
    getCutoffHz: () => cutoffHz,
  });
  const getFade = createFadeEnvelope(
    durationSec,
    ATTACK_SEC,
    PEDAL_RELEASE_SEC,
  );
  return applyEnvelope(
    filtered,
    timeSec =>
      getFade(timeSec) *
      (1 - ONSET_REDUCTION * Math.exp(-timeSec / ONSET_RECOVERY_SEC)),
  );
}

/** Every note is held by the pedal until the next bar line. */
function renderPiano(
  piano: Instrument,
  timeline: Timeline,
  random: Random,
): Stereo {
  const output = createSilence(timeline.durationSec);
  for (const note of [...parseNotes('left'), ...parseNotes('right')]) {
    const {gainDb, delaySec} = HANDS[note.hand];
    const beatSec = getBarTimeSec(
      timeline,
      getRubatoPosition(note),
      BARS.length,
    );
    const startSec = beatSec + delaySec + pickNumber(-0.03, 0.03, random);
    const barEndSec = getBarTimeSec(timeline, note.barIndex + 1, BARS.length);
    const durationSec = barEndSec - startSec + PEDAL_RELEASE_SEC;
    const samples = renderSoftNote(piano, note.pitch, durationSec);
    addPanned(output, samples, {
      startSec,
      gainDb: gainDb + pickNumber(-1, 1, random),
      pan: (getMidiNote(note.pitch) - getMidiNote('Eb4')) / 60,
    });
  }
  return output;
}

async function renderMix(timeline: Timeline, random: Random): Promise<Stereo> {
  const piano = renderPiano(await loadInstrument('piano'), timeline, random);
  // A pad holds the left hand's inner notes, so a subliminal's voice stays masked between notes.
  const pad = renderProgression(
    {
      chords: BARS.map(({left}) => left.split(' ').slice(1, 3).join(' ')),
      voices: PAD_VOICES,
      instrument: await loadInstrument('warmPad'),
      legatoSec: 2.5,
    },
    timeline,
    random,
  );
  return mixLayers([
    {audio: piano, levelDb: 0},
    {audio: pad, levelDb: -7},
  ]);
}

export const slowPiano: Composition = {
  renderMix,
  reverb: {decaySec: 6, wetDb: -12},
  lowpassHz: 3500,
  levelingRatio: 0.6,
};
