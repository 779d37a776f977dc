import {z} from 'zod';

/** users/{uid}/state/voiceClone */
export const voiceCloneSchema = z.object({
  cloneStatus: z.enum(['pending', 'ready', 'failed']),
});

/** users/{uid}/private/voiceProfile */
export const voiceProfileSchema = z.object({serializedProfile: z.string()});
