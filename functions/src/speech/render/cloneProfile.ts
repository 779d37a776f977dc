import type {PitchRange} from '@sotto/content/voices';
import {stockVoiceIdSchema} from '@sotto/domain/voices';
import {z} from 'zod';

import {reshapeEnvelopes} from '../signal/postfilter';
import {
  CEPSTRUM_LENGTH,
  type SpeechParameters,
} from '../signal/speechParameters';
import {calculateDotProduct, clampValue} from '../signal/statistics';

const cloneProfileSchema = z.object({
  formatVersion: z.literal(1),
  /** Supplies the accent and the rhythm. */
  baseVoiceId: stockVoiceIdSchema,
  /**
   * An affine map from the base voice's mel-cepstrum to the speaker's. Row `i` gives coefficient
   * `i + 1`: a constant, then a weight for each base coefficient from 1 up.
   */
  cepstrumTransform: z
    .array(z.array(z.number()).length(CEPSTRUM_LENGTH))
    .length(CEPSTRUM_LENGTH - 1),
  pitchRange: z.object({
    medianHz: z.number().positive(),
    interquartileOctaves: z.number(),
  }),
});
export type CloneProfile = z.infer<typeof cloneProfileSchema>;

const PITCH_LIMITS_HZ = {min: 50, max: 500};
/** Beyond these, the base voice's intonation turns flat or exaggerated. */
const INTERVAL_RATIO_LIMITS = {min: 0.7, max: 1.4};

export function parseCloneProfile(serializedProfile: string): CloneProfile {
  return cloneProfileSchema.parse(JSON.parse(serializedProfile));
}

function convertPitch(
  f0Hz: Float64Array,
  base: PitchRange,
  speaker: PitchRange,
): void {
  const intervalRatio = clampValue(
    speaker.interquartileOctaves / base.interquartileOctaves,
    INTERVAL_RATIO_LIMITS,
  );
  f0Hz.forEach((baseHz, frame) => {
    if (baseHz > 0) {
      const speakerHz =
        speaker.medianHz * (baseHz / base.medianHz) ** intervalRatio;
      f0Hz[frame] = clampValue(speakerHz, PITCH_LIMITS_HZ);
    }
  });
}

function convertTimbre(cepstra: Float64Array, transform: number[][]): void {
  const inputs = new Float64Array(CEPSTRUM_LENGTH);
  reshapeEnvelopes(cepstra, cepstrum => {
    inputs.set(cepstrum);
    inputs[0] = 1;
    transform.forEach((weights, row) => {
      cepstrum[row + 1] = calculateDotProduct(weights, inputs);
    });
  });
}

/** Gives the base voice's parameters the speaker's pitch and timbre, in place. */
export function applyCloneProfile(
  {cepstra, f0Hz}: SpeechParameters,
  profile: CloneProfile,
  basePitchRange: PitchRange,
): void {
  convertPitch(f0Hz, basePitchRange, profile.pitchRange);
  convertTimbre(cepstra, profile.cepstrumTransform);
}
