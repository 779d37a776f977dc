import {z} from 'zod';

import type {Limits} from '../schemas';

export const MODALITIES = [
  'subliminal',
  'meditation',
  'hypnosis',
  'eft',
] as const;
export const modalitySchema = z.enum(MODALITIES);
export type Modality = z.infer<typeof modalitySchema>;

export const MODALITY_LABELS: Record<Modality, string> = {
  subliminal: 'Subliminal',
  meditation: 'Meditation',
  hypnosis: 'Hypnosis',
  eft: 'Tapping',
};

export const MEDITATION_STYLES = [
  'identity',
  'visualization',
  'sleep',
  'calm',
] as const;
export const meditationStyleSchema = z.enum(MEDITATION_STYLES);
export type MeditationStyle = z.infer<typeof meditationStyleSchema>;

export const HYPNOSIS_ENDINGS = ['wake', 'sleep'] as const;
export const hypnosisEndingSchema = z.enum(HYPNOSIS_ENDINGS);
export type HypnosisEnding = z.infer<typeof hypnosisEndingSchema>;

export const sessionFormatSchema = z.object({
  modality: modalitySchema,
  /** Meditation only. */
  style: meditationStyleSchema.nullable().default(null),
  /** Hypnosis only. */
  ending: hypnosisEndingSchema.nullable().default(null),
});
export type SessionFormat = z.infer<typeof sessionFormatSchema>;

export function isSleepFormat(format: SessionFormat): boolean {
  return format.style === 'sleep' || format.ending === 'sleep';
}

/** In minutes. */
export function getLengthLimits(modality: Modality): Limits {
  return modality === 'subliminal' ? {min: 10, max: 60} : {min: 5, max: 30};
}
