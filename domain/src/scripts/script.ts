import {z} from 'zod';

import {createTextSchema} from '../schemas';
import {tapPointSchema} from './tapPoints';

export const LINE_LIMITS = {min: 1, max: 400};
export const MAX_LINE_COUNT = 600;
export const MAX_SILENCE_SEC = 60;

const lineTextSchema = createTextSchema(LINE_LIMITS);

export const scriptLineSchema = z.object({
  /** Spoken as written. A tapping line starts with its point's label. */
  line: lineTextSchema,
  tapPoint: tapPointSchema.optional(),
  /** The heading of the line's stage, repeated on each line of that stage. */
  stage: createTextSchema({min: 1, max: 60}).optional(),
  /** The length of a silent practice that this line announces. */
  silenceSec: z.number().positive().max(MAX_SILENCE_SEC).optional(),
  /** Substrings of `line` that come from the user's own words. */
  userPhrases: z.array(lineTextSchema).max(8).optional(),
});
export type ScriptLine = z.infer<typeof scriptLineSchema>;

export const scriptSchema = z
  .array(scriptLineSchema)
  .min(1, 'A script needs at least one line.')
  .max(MAX_LINE_COUNT, `A script can have up to ${MAX_LINE_COUNT} lines.`);

export const scriptTimingSchema = z.object({
  /** One entry for each script line, in script order. */
  lines: z.array(z.object({startSec: z.number(), endSec: z.number()})),
  /** Subliminals only: `lines` covers one cycle, which repeats at this interval. */
  cycleDurationSec: z.number().nullable(),
});
export type ScriptTiming = z.infer<typeof scriptTimingSchema>;
