// Math.sin and Math.cos would take most of the vocoder's time. The table's error is below -70 dB.
const TABLE_SIZE = 16384;
const ENTRIES_PER_RADIAN = TABLE_SIZE / (2 * Math.PI);
/** Whole turns that make every index positive. Arguments must be within this many turns of 0. */
const INDEX_OFFSET = 1024 * TABLE_SIZE;

const SINE_TABLE = Float32Array.from({length: TABLE_SIZE}, (_, index) =>
  Math.sin(index / ENTRIES_PER_RADIAN),
);

export function lookUpSine(radians: number): number {
  return SINE_TABLE[
    Math.floor(radians * ENTRIES_PER_RADIAN + INDEX_OFFSET + 0.5) % TABLE_SIZE
  ];
}

export function lookUpCosine(radians: number): number {
  return lookUpSine(radians + Math.PI / 2);
}
