import {
  CEPSTRUM_LENGTH,
  FRAME_RATE_HZ,
  NEPERS_PER_DB,
} from '../signal/speechParameters';
import type {GeneratedSpeech} from './generateParameters';
import {PAUSE_PHONE} from './segments';

/** A slower delivery is also a lower one: tempo 0.84 is about one semitone down. */
const SEMITONES_PER_TEMPO_UNIT = 6;
const SENTENCE_END_SEMITONES = {statement: -1.5, question: 2};
const SENTENCE_END_FRAME_COUNT = 0.3 * FRAME_RATE_HZ;
/** Below this, the vocoder's pulses are heard separately, as a rattle. */
const MIN_PITCH_HZ = 75;
const PAUSE_FADE_FRAME_COUNT = 0.06 * FRAME_RATE_HZ;
const PAUSE_FADE_DB = -60;

function convertSemitonesToRatio(semitones: number): number {
  return 2 ** (semitones / 12);
}

/** Ramps the pitch of the last voiced frames before `endFrame`, by up to `semitones`. */
function bendPitch(
  f0Hz: Float64Array,
  endFrame: number,
  semitones: number,
): void {
  let remainingCount = SENTENCE_END_FRAME_COUNT;
  for (let frame = endFrame - 1; frame >= 0 && remainingCount > 0; frame--) {
    if (f0Hz[frame] > 0) {
      f0Hz[frame] *= convertSemitonesToRatio(
        (semitones * remainingCount) / SENTENCE_END_FRAME_COUNT,
      );
      remainingCount--;
    }
  }
}

/** In place: sets the register for `tempo`, lowers the end of each statement and lifts each question. */
export function applyIntonation(
  {f0Hz, segments}: GeneratedSpeech,
  tempo: number,
): void {
  const registerRatio = convertSemitonesToRatio(
    (tempo - 1) * SEMITONES_PER_TEMPO_UNIT,
  );
  for (const {sentenceEnd, endFrame} of segments) {
    if (sentenceEnd !== undefined) {
      bendPitch(f0Hz, endFrame, SENTENCE_END_SEMITONES[sentenceEnd]);
    }
  }
  f0Hz.set(
    f0Hz.map(pitchHz =>
      pitchHz === 0 ? 0 : Math.max(MIN_PITCH_HZ, pitchHz * registerRatio),
    ),
  );
}

/** In place: fades pauses to silence, because the pause models reproduce the recording room's noise. */
export function fadePauses({cepstra, segments}: GeneratedSpeech): void {
  const isSpeech = (index: number): boolean =>
    (segments[index]?.phone ?? PAUSE_PHONE) !== PAUSE_PHONE;

  segments.forEach(({startFrame, endFrame}, index) => {
    if (isSpeech(index)) {
      return;
    }
    for (let frame = startFrame; frame < endFrame; frame++) {
      const distanceToSpeech = Math.min(
        isSpeech(index - 1) ? frame - startFrame : Infinity,
        isSpeech(index + 1) ? endFrame - 1 - frame : Infinity,
        2 * PAUSE_FADE_FRAME_COUNT,
      );
      const gainDb =
        PAUSE_FADE_DB * (distanceToSpeech / PAUSE_FADE_FRAME_COUNT) ** 2;
      cepstra[frame * CEPSTRUM_LENGTH] += gainDb * NEPERS_PER_DB;
    }
  });
}
