import {z} from 'zod';

import type {CallableContract} from '../schemas';
import {SECOND_MS} from '../time';

export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
/** Tolerates one lost heartbeat. */
export const PRESENCE_TIMEOUT_MS = 75 * SECOND_MS;
/** A room is counted at most once in this time, which bounds each listener's reads. */
export const COUNT_INTERVAL_MS = 5 * SECOND_MS;

export const PRESENCE_COLLECTION = 'livePresence';

export function getPresencePath(uid: string): string {
  return `${PRESENCE_COLLECTION}/${uid}`;
}

export function getListenerCountPath(roomId: string): string {
  return `listenerCounts/${roomId}`;
}

/** listenerCounts/{roomId}. An empty room has no document. */
export const listenerCountSchema = z.object({listenerCount: z.number().int()});

export const refreshListenerCountContract = {
  name: 'refreshListenerCount',
  requestSchema: z.object({
    roomId: z.string().regex(/^\d{4}-\d\d-\d\d_(morning|evening)_-?\d{1,3}$/),
  }),
  /** `isCounted` is false when the room was already counted within COUNT_INTERVAL_MS. */
  responseSchema: z.object({isCounted: z.boolean()}),
} satisfies CallableContract;
