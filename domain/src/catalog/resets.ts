import {z} from 'zod';

import {pickItem, type Random} from '../random';
import {catalogItemSchema} from './catalogItem';

export const RESET_CATEGORIES = [
  'doubt',
  'nerves',
  'overwhelm',
  'anger',
  'low-energy',
  'night',
] as const;
export const resetCategorySchema = z.enum(RESET_CATEGORIES);
export type ResetCategory = z.infer<typeof resetCategorySchema>;

export const RESET_CATEGORY_LABELS: Record<ResetCategory, string> = {
  doubt: 'Doubt',
  nerves: 'Nerves',
  overwhelm: 'Overwhelm',
  anger: 'Anger',
  'low-energy': 'Low energy',
  night: 'Can’t sleep',
};

/** resetClips/{id} */
export const resetClipSchema = catalogItemSchema.extend({
  category: resetCategorySchema,
});
export type ResetClip = z.infer<typeof resetClipSchema>;

/** Returns the clip of `previousClipId` only when `clips` has no other. `clips` must not be empty. */
export function pickResetClip(
  clips: ResetClip[],
  previousClipId: string | null,
  random: Random,
): ResetClip {
  const otherClips = clips.filter(clip => clip.id !== previousClipId);
  return pickItem(otherClips.length > 0 ? otherClips : clips, random);
}
