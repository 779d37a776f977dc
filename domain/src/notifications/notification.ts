import {z} from 'zod';

import {idSchema} from '../schemas';

/** A device schedules notifications for this many capsules, nearest first. */
export const MAX_SCHEDULED_CAPSULE_COUNT = 20;

/** What a tap opens. */
const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('capsule'), capsuleId: idSchema}),
  z.object({kind: z.enum(['practice', 'reflection', 'live', 'trial'])}),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** A lock screen shows `title` and `body`, so they never hold text that the user wrote. */
export const appNotificationSchema = z.object({
  id: z.string(),
  timeMs: z.number(),
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
});
export type AppNotification = z.infer<typeof appNotificationSchema>;
