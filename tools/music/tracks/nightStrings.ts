import type {Composition} from '../Composition';
import {createSampledRenderer} from '../progression';

// A four-part chorale in E natural minor, moving through prepared suspensions.
const CHORDS = [
  'E2 E3 B3 G4', // Em
  'E2 G3 B3 F#4', // Em(add9)
  'C3 G3 B3 E4', // Cmaj7
  'B2 G3 B3 D4', // G/B
  'A2 G3 C4 E4', // Am7
  'D2 G3 D4 A4', // Dsus4
  'D2 F#3 D4 A4', // D
  'B2 F#3 D4 A4', // Bm7
  'C3 E3 D4 G4', // Cadd9
  'C3 G3 E4 B4', // Cmaj7
  'G2 G3 D4 B4', // G
  'F#2 A3 D4 A4', // D/F#
  'E2 B3 D4 G4', // Em7
  'A2 B3 E4 G4', // A7sus2
  'A2 C4 E4 G4', // Am7
  'B2 B3 E4 F#4', // Bsus4
  'B2 A3 D4 F#4', // Bm7
  'C3 G3 D4 E4', // Cadd9
  'A2 G3 C4 E4', // Am7
  'G2 G3 B3 D4', // G
  'A2 G3 D4 E4', // A7sus4
];

// Orchestral seating: low strings on the right, violins on the left.
const VOICES = [
  {gainDb: 0, pan: 0.1},
  {gainDb: -2, pan: 0.35},
  {gainDb: -4, pan: -0.25},
  {gainDb: -3, pan: -0.4},
];

export const nightStrings: Composition = {
  renderMix: createSampledRenderer('slowStrings', {
    chords: CHORDS,
    voices: VOICES,
    legatoSec: 2,
  }),
  reverb: {decaySec: 4.5, wetDb: -6},
  lowpassHz: 1500,
  levelingRatio: 0.4,
};
