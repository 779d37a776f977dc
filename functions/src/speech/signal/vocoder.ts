import {PeriodSynthesizer, RESPONSE_LENGTH} from './periodSynthesizer';
import {
  BAND_COUNT,
  CEPSTRUM_LENGTH,
  FRAME_SIZE,
  MODEL_FULL_SCALE,
  SAMPLE_RATE_HZ,
  type SpeechParameters,
} from './speechParameters';

/** Frames with a lower log gain are far below one 16-bit step, and are skipped. */
const MIN_LOG_GAIN = -4;

/** Writes to `output` the values of the frame-major `track` at the fractional `framePosition`. */
function interpolateFrame(
  output: Float64Array,
  track: Float64Array,
  framePosition: number,
): void {
  const frame = Math.floor(framePosition);
  const fraction = framePosition - frame;
  for (let index = 0; index < output.length; index++) {
    const offset = frame * output.length + index;
    output[index] =
      track[offset] +
      fraction * (track[offset + output.length] - track[offset]);
  }
}

/** A pitch-synchronous mixed-excitation vocoder. The same parameters give the same samples. */
export function renderWaveform(
  {cepstra, f0Hz, aperiodicityDb}: SpeechParameters,
  bandResponses: Float64Array[],
  formantRatio: number,
): Float32Array {
  const samples = new Float32Array(f0Hz.length * FRAME_SIZE + RESPONSE_LENGTH);
  const synthesizer = new PeriodSynthesizer(bandResponses, formantRatio);
  const cepstrum = new Float64Array(CEPSTRUM_LENGTH);
  const bandsDb = new Float64Array(BAND_COUNT);
  const lastFramePosition = (f0Hz.length - 1) * FRAME_SIZE;

  for (let start = 0, end = 0; start < lastFramePosition; start = end) {
    const framePosition = start / FRAME_SIZE;
    const frequencyHz = f0Hz[Math.round(framePosition)];
    end = start + (frequencyHz > 0 ? SAMPLE_RATE_HZ / frequencyHz : FRAME_SIZE);

    interpolateFrame(cepstrum, cepstra, framePosition);
    if (cepstrum[0] < MIN_LOG_GAIN) {
      continue;
    }
    cepstrum[0] -= Math.log(MODEL_FULL_SCALE);
    synthesizer.setEnvelope(cepstrum);
    if (frequencyHz > 0) {
      interpolateFrame(bandsDb, aperiodicityDb, framePosition);
      synthesizer.setAperiodicity(bandsDb);
    } else {
      synthesizer.setUnvoiced();
    }
    synthesizer.addPeriod(samples, start, end);
  }
  return samples.subarray(0, f0Hz.length * FRAME_SIZE);
}
