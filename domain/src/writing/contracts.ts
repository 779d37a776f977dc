import {z} from 'zod';

import {FOCUS_LIMITS, focusSchema} from '../profile';
import {safetyCategorySchema} from '../safety';
import {createTextSchema, emptySchema, idSchema} from '../schemas';
import {meditationStyleSchema} from '../scripts';
import {draftSettingsSchema, intentionSchema} from '../sessions';
import {themeIdSchema} from '../themes';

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

const intentionAnalysisSchema = safetyResultSchema.and(
  z.object({
    /** The three most probable, best first, each with the meditation style that suits it. */
    themes: z.array(
      z.object({themeId: themeIdSchema, style: meditationStyleSchema}),
    ),
    /** True when an "I want to…" completion would make the script more personal. */
    needsGoal: z.boolean(),
    /** True when someone close seems to be hurting the user now. It restricts nothing. */
    mentionsAbuse: z.boolean(),
  }),
);
export type IntentionAnalysis = z.infer<typeof intentionAnalysisSchema>;

export const analyzeIntentionContract = {
  name: 'analyzeIntention',
  requestSchema: z.object({intention: intentionSchema}),
  responseSchema: intentionAnalysisSchema,
};

/** Writes a new draft, or rewrites one from its stored settings. A repeated request changes nothing. */
export const generateScriptContract = {
  name: 'generateScript',
  requestSchema: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('create'),
      sessionId: idSchema,
      settings: draftSettingsSchema,
    }),
    z.object({
      kind: z.literal('regenerate'),
      sessionId: idSchema,
      generationId: idSchema,
      lengthMin: z.number().int().optional(),
    }),
  ]),
  responseSchema: emptySchema,
};
