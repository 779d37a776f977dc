import {z} from 'zod';

export const safetyCategorySchema = z.enum([
  'self_harm',
  'medical_claim',
  'minor',
  'language',
]);
export type SafetyCategory = z.infer<typeof safetyCategorySchema>;

export type Verdict = 'allow' | 'confirm' | 'refuse';

export type SafetyResult =
  | {verdict: 'allow'; safetyCategory: null}
  | {verdict: 'confirm' | 'refuse'; safetyCategory: SafetyCategory};
