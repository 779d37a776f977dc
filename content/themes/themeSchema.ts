import {z} from 'zod';

import {
  passageSchema,
  spokenLineSchema,
  tappingRoundsSchema,
} from '../stages/passageSchema';

export const themeSchema = z.object({
  id: z.string(),
  titles: z.array(z.string().max(60)).min(8),
  exampleIntentions: z.array(z.string()).min(3),
  affirmations: z.array(spokenLineSchema.max(100)).min(40),
  /** `isRestful` marks a passage that suits a listener who is falling asleep. */
  imagery: z.array(passageSchema.extend({isRestful: z.boolean()})).min(5),
  identity: z.array(passageSchema).min(3),
  suggestions: z.array(passageSchema).min(12),
  tapping: tappingRoundsSchema.extend({
    setups: z.array(spokenLineSchema.startsWith('Even though')).min(6),
  }),
  /** Without a final period. */
  mantras: z.array(z.string().regex(/\w$/)).min(4),
  reflectionPrompts: z.array(z.string().max(110)).min(6),
  practices: z.array(z.string().max(140)).min(6),
});
export type Theme = z.infer<typeof themeSchema>;

/** What a script draws on. */
export const scriptTextSchema = themeSchema
  .omit({exampleIntentions: true, reflectionPrompts: true, practices: true})
  .extend({titles: z.array(z.string().max(60)).min(1)});
export type ScriptText = z.infer<typeof scriptTextSchema>;
