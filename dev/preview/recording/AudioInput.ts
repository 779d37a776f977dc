export const METER_SAMPLE_COUNT = 2048;

export interface AudioInput {
  /** The METER_SAMPLE_COUNT samples at `elapsedSec`. */
  readSamples(elapsedSec: number): Float32Array;
  /** Releases the input and returns its audio in the phone's format. */
  closeInput(elapsedSec: number): Promise<{audio: Blob; durationSec: number}>;
}
