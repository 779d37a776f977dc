import {z} from 'zod';

import {FOCUS_LIMITS, focusSchema} from '../profile';
import {safetyCategorySchema} from '../safety';
import {createTextSchema} from '../schemas';

const MAX_SCREENED_TEXT_COUNT = 50;

const safetyResultSchema = z.union([
  z.object({verdict: z.literal('allow'), safetyCategory: z.null()}),
  z.object({
    verdict: z.enum(['confirm', 'refuse']),
    safetyCategory: safetyCategorySchema,
  }),
]);

/** Callable before the account has a profile. */
export const draftAffirmationsContract = {
  name: 'draftAffirmations',
  requestSchema: z.object({focus: focusSchema}),
  responseSchema: safetyResultSchema.and(
    z.object({affirmations: z.array(z.string())}),
  ),
};

/** Gives the worst verdict and the index of its text. Callable before the account has a profile. */
export const screenTextsContract = {
  name: 'screenTexts',
  requestSchema: z.object({
    texts: z
      .array(createTextSchema({min: 1, max: FOCUS_LIMITS.max}))
      .max(MAX_SCREENED_TEXT_COUNT),
  }),
  responseSchema: safetyResultSchema.and(
    z.object({lineIndex: z.number().nullable()}),
  ),
};
