import {z} from 'zod';

import {emptySchema, idSchema, tokenSchema} from '../schemas';
import {MAX_SCHEDULED_CAPSULE_COUNT} from './notification';

const MAX_TOKEN_LENGTH = 4096;

export const pushDeviceSchema = z.object({
  token: tokenSchema.max(MAX_TOKEN_LENGTH),
  /** The device notifies for these by itself, so the server sends it no push for them. */
  scheduledCapsuleIds: z.array(idSchema).max(MAX_SCHEDULED_CAPSULE_COUNT),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

/** Replaces any earlier registration of the same token. */
export const registerPushDeviceContract = {
  name: 'registerPushDevice',
  requestSchema: pushDeviceSchema,
  responseSchema: emptySchema,
};
