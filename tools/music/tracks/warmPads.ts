import type {Composition} from '../Composition';
import {createSampledRenderer} from '../progression';

// F major with no dominant chord. The loop seam is a plagal cadence.
const CHORDS = [
  'F2 C3 A3 C4 G4', // Fadd9
  'F2 D3 Bb3 D4 A4', // Bbmaj7/F
  'F2 F3 A3 E4 G4', // Fmaj9
  'A2 G3 C4 E4 G4', // Am7
  'Bb2 F3 C4 D4 A4', // Bbmaj9
  'G2 F3 Bb3 D4 A4', // Gm9
  'D2 F3 C4 E4 A4', // Dm9
  'Bb2 F3 D4 F4 C5', // Bbadd9
  'A2 F3 C4 G4 C5', // Fadd9/A
  'G2 F3 C4 F4 Bb4', // Gm11
  'Eb2 G3 D4 F4 Bb4', // Ebmaj9
  'D2 A3 C4 F4 A4', // Dm7
  'G2 G3 Bb3 F4 A4', // Gm9
  'Bb2 F3 D4 F4 A4', // Bbmaj7
];

const VOICES = [
  {gainDb: -1, pan: 0},
  {gainDb: -2, pan: -0.35},
  {gainDb: -2, pan: 0.4},
  {gainDb: -3, pan: -0.45},
  {gainDb: -3, pan: 0.35},
];

export const warmPads: Composition = {
  renderMix: createSampledRenderer('warmPad', {
    chords: CHORDS,
    voices: VOICES,
    legatoSec: 3,
  }),
  reverb: {decaySec: 6, wetDb: -6},
  lowpassHz: 4000,
  levelingRatio: 0.8,
};
