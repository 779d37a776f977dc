import type {EpochMs, LocalDate} from '../schemas';
import {getEpochMs, getLocalDate, MINUTE_MS, SECOND_MS} from '../time';
import {
  getRowSlot,
  LIVE_SLOT_TIMES,
  type LiveEvent,
  type LiveSlot,
} from './liveEvent';

const WAITING_ROOM_DURATION_MS = 10 * MINUTE_MS;
/** How long a finished session stays on the Live screen before the next one replaces it. */
const ENDED_DISPLAY_DURATION_MS = 30 * MINUTE_MS;

/** A schedule row, as it takes place in one time zone. */
export interface LiveOccurrence {
  event: LiveEvent;
  date: LocalDate;
  slot: LiveSlot;
  startMs: EpochMs;
  endMs: EpochMs;
  /** The same for everyone on one UTC offset. */
  roomId: string;
}

export type LivePhase = 'upcoming' | 'waiting' | 'live' | 'ended';

export function getOccurrence(
  event: LiveEvent,
  timezone: string,
): LiveOccurrence {
  const date = getLocalDate(event.startsAt, 'UTC');
  const slot = getRowSlot(event.startsAt);
  const startMs = getEpochMs(date, LIVE_SLOT_TIMES[slot], timezone);
  const utcOffsetMin = (event.startsAt - startMs) / MINUTE_MS;
  return {
    event,
    date,
    slot,
    startMs,
    endMs: startMs + event.durationSec * SECOND_MS,
    roomId: `${date}_${slot}_${utcOffsetMin}`,
  };
}

/** In order of time, one for each slot. An editor's row takes precedence over the rotation's. */
export function listOccurrences(
  events: LiveEvent[],
  timezone: string,
): LiveOccurrence[] {
  return [...events]
    .sort(
      (first, second) =>
        first.startsAt - second.startsAt ||
        Number(first.isFromRotation) - Number(second.isFromRotation),
    )
    .filter(
      (event, index, sortedEvents) =>
        event.startsAt !== sortedEvents[index - 1]?.startsAt,
    )
    .map(event => getOccurrence(event, timezone));
}

export function getLivePhase(
  {startMs, endMs}: LiveOccurrence,
  nowMs: EpochMs,
): LivePhase {
  if (nowMs >= endMs) {
    return 'ended';
  }
  if (nowMs >= startMs) {
    return 'live';
  }
  return nowMs >= startMs - WAITING_ROOM_DURATION_MS ? 'waiting' : 'upcoming';
}

/** The occurrence in progress, or else the next to start. */
export function findNextOccurrence(
  occurrences: LiveOccurrence[],
  nowMs: EpochMs,
): LiveOccurrence | undefined {
  return occurrences.find(occurrence => nowMs < occurrence.endMs);
}

/** As `findNextOccurrence`, except that one that has just ended comes first. */
export function findFeaturedOccurrence(
  occurrences: LiveOccurrence[],
  nowMs: EpochMs,
): LiveOccurrence | undefined {
  return findNextOccurrence(occurrences, nowMs - ENDED_DISPLAY_DURATION_MS);
}
