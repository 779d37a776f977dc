import {MAX_SILENCE_SEC, TAP_POINTS} from '@sotto/domain/scripts';
import {z} from 'zod';

/** Whole sentences in characters that the voices read reliably. */
export const spokenLineSchema = z.string().regex(/^[A-Z][A-Za-z ,.?'-]*[.?]$/);

export const passageSchema = z.object({
  id: z.string().regex(/^[a-z_-]+$/),
  lines: z.array(spokenLineSchema).min(1),
  /** The length of the silent practice that the last line announces. */
  silenceSec: z.number().positive().max(MAX_SILENCE_SEC).optional(),
});
export type Passage = z.infer<typeof passageSchema>;

/** Each round has one phrase for every point except the setup point. */
const roundsSchema = z
  .array(z.array(spokenLineSchema).length(TAP_POINTS.length - 1))
  .min(3);

export const tappingRoundsSchema = z.object({
  problem: roundsSchema,
  remaining: roundsSchema,
  choice: roundsSchema,
});
export type TappingRounds = z.infer<typeof tappingRoundsSchema>;
