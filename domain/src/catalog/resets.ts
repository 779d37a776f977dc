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
const resetCategorySchema = z.enum(RESET_CATEGORIES);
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

const NIGHT_HOURS = {start: 21, end: 6};

export interface ResetRequest {
  category?: ResetCategory;
  previousClipId: string | null;
  localHour: number;
  isOnline: boolean;
  isDownloaded(clip: ResetClip): boolean;
  random: Random;
}

/** In order of priority. A preference that no remaining clip meets is dropped. */
function listPreferences(
  request: ResetRequest,
): ((clip: ResetClip) => boolean)[] {
  const {previousClipId, localHour, isOnline, isDownloaded} = request;
  const isNight = localHour >= NIGHT_HOURS.start || localHour < NIGHT_HOURS.end;
  return [
    clip => isOnline || isDownloaded(clip),
    clip => clip.id !== previousClipId,
    clip => isNight || clip.category !== 'night',
    isDownloaded,
  ];
}

/** Null when `clips` has none of the requested category. */
export function pickResetClip(
  clips: ResetClip[],
  request: ResetRequest,
): ResetClip | null {
  const {category, random} = request;
  let candidates = clips.filter(
    clip => !category || clip.category === category,
  );
  for (const isPreferred of listPreferences(request)) {
    if (candidates.some(isPreferred)) {
      candidates = candidates.filter(isPreferred);
    }
  }
  return candidates.length > 0 ? pickItem(candidates, random) : null;
}
