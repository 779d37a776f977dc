const SEMITONES_ABOVE_C: Record<string, number> = {
  C: 0,
  D: 2,
  E: 4,
  F: 5,
  G: 7,
  A: 9,
  B: 11,
};
const ACCIDENTAL_SEMITONES: Record<string, number> = {b: -1, '': 0, '#': 1};
const A4_MIDI_NOTE = 69;
const A4_FREQUENCY_HZ = 440;

/** `pitch` is in scientific pitch notation, such as `C4`, `F#3` or `Bb2`. */
export function getMidiNote(pitch: string): number {
  const match = /^([A-G])([b#]?)(\d)$/.exec(pitch);
  if (!match) {
    throw new Error(`pitch=${pitch} is not in scientific pitch notation`);
  }
  const [, letter, accidental, octave] = match;
  return (
    12 * (Number(octave) + 1) +
    SEMITONES_ABOVE_C[letter] +
    ACCIDENTAL_SEMITONES[accidental]
  );
}

export function getFrequencyHz(pitch: string): number {
  return A4_FREQUENCY_HZ * 2 ** ((getMidiNote(pitch) - A4_MIDI_NOTE) / 12);
}
