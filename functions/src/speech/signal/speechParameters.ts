// The analysis settings that all four voices were trained with.
export const SAMPLE_RATE_HZ = 24000;
export const FRAME_SIZE = 120;
export const FRAME_RATE_HZ = SAMPLE_RATE_HZ / FRAME_SIZE;
export const CEPSTRUM_LENGTH = 31;
export const BAND_COUNT = 7;
/** The all-pass constant that warps the frequency axis to the mel scale. */
export const WARPING_ALPHA = 0.466;
/** The voices model amplitudes on the scale of 16-bit samples. */
export const MODEL_FULL_SCALE = 32768;

/** Cepstra describe the natural logarithm of amplitude. */
export const NEPERS_PER_DB = Math.LN10 / 20;

/** Vocoder input. Arrays are frame-major: value `i` of a frame is at `frame * length + i`. */
export interface SpeechParameters {
  /** CEPSTRUM_LENGTH mel-cepstral coefficients a frame. The first is the log gain. */
  cepstra: Float64Array;
  /** 0 in unvoiced frames. */
  f0Hz: Float64Array;
  /** BAND_COUNT noise shares a frame. */
  aperiodicityDb: Float64Array;
}

/** Returns a view, not a copy. */
export function getCepstrum(
  cepstra: Float64Array,
  frame: number,
): Float64Array {
  return cepstra.subarray(
    frame * CEPSTRUM_LENGTH,
    (frame + 1) * CEPSTRUM_LENGTH,
  );
}
