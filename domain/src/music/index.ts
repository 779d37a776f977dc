import {z} from 'zod';

import {idSchema} from '../schemas';

export const DEFAULT_MUSIC_ID = 'warm-pads';

/** Each track fades in and out over this time, and its next copy starts over the fade-out. */
export const MUSIC_CROSSFADE_SEC = 3;

/** music/{id} */
export const musicTrackSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  audioPath: z.string(),
  durationSec: z.number(),
  order: z.number(),
});
export type MusicTrack = z.infer<typeof musicTrackSchema>;
