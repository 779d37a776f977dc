import {z} from 'zod';

import {createTextSchema, idSchema} from '../schemas';
import {getLengthLimits, type Modality, sessionFormatSchema} from '../scripts';
import {themeIdSchema} from '../themes';
import {CLONE_VOICE_ID, type VoiceId, voiceIdSchema} from '../voices';
import {intentionSchema} from './session';

const GOAL_LIMITS = {min: 1, max: 120};

/** The words that complete "I want to…". */
export const goalSchema = createTextSchema(GOAL_LIMITS);

export function isLengthAllowed(
  lengthMin: number,
  modality: Modality,
): boolean {
  const {min, max} = getLengthLimits(modality);
  return lengthMin >= min && lengthMin <= max;
}

export function isVoiceAllowed(
  voiceId: VoiceId,
  modality: Modality,
  isCloneReady: boolean,
): boolean {
  return (
    voiceId !== CLONE_VOICE_ID || (modality === 'subliminal' && isCloneReady)
  );
}

/** What the user chooses before a script is written. */
export const draftSettingsSchema = z
  .object({
    intention: intentionSchema,
    goal: goalSchema.optional(),
    /** Overrides the classifier. */
    themeId: themeIdSchema.optional(),
    format: sessionFormatSchema,
    lengthMin: z.number().int(),
    voiceId: voiceIdSchema,
    musicId: idSchema.nullable(),
  })
  .refine(
    ({lengthMin, format}) => isLengthAllowed(lengthMin, format.modality),
    {path: ['lengthMin']},
  );
export type DraftSettings = z.infer<typeof draftSettingsSchema>;
