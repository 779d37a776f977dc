import {z} from 'zod';

import {catalogItemSchema} from '../catalog';
import {type EpochMs, type LocalDate, timestampSchema} from '../schemas';
import {getEpochMs, getLocalDate} from '../time';

export const LIVE_SLOTS = ['morning', 'evening'] as const;
const liveSlotSchema = z.enum(LIVE_SLOTS);
export type LiveSlot = z.infer<typeof liveSlotSchema>;

export const LIVE_SLOT_TIMES: Record<LiveSlot, string> = {
  morning: '08:00',
  evening: '20:00',
};

/** The `startsAt` of the schedule row for `slot` on `date`. */
export function getRowStartsAt(date: LocalDate, slot: LiveSlot): EpochMs {
  return getEpochMs(date, LIVE_SLOT_TIMES[slot], 'UTC');
}

export function getRowSlot(startsAt: EpochMs): LiveSlot {
  return new Date(startsAt).getUTCHours() < 12 ? 'morning' : 'evening';
}

export const startsAtSchema = timestampSchema.refine(
  startsAt =>
    startsAt ===
    getRowStartsAt(getLocalDate(startsAt, 'UTC'), getRowSlot(startsAt)),
  {
    error: ({input}) =>
      `must be 08:00 or 20:00 UTC, but is ${new Date(Number(input)).toISOString()}`,
  },
);

/** liveSessions/{id}: the rotation from which missing schedule rows are filled. */
export const liveSessionSchema = catalogItemSchema.extend({
  slot: liveSlotSchema,
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

/** liveEvents/{id}: a schedule row. */
export const liveEventSchema = catalogItemSchema.extend({
  /** Its UTC date and clock time are read as wall time in each listener's zone. */
  startsAt: startsAtSchema,
  /** False for a row that an editor created. */
  isFromRotation: z.boolean().default(false),
});
export type LiveEvent = z.infer<typeof liveEventSchema>;
