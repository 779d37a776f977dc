import {
  LIVE_SLOT_TIMES,
  type LiveOccurrence,
  type LiveSlot,
} from '@sotto/domain/live';
import type {LocalDate} from '@sotto/domain/schemas';
import {
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@sotto/domain/time';

import {formatWeekday} from '../format/formatDate';
import {formatDuration} from '../format/formatDuration';
import {formatTime} from '../format/formatTime';

const DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "8:00 PM". */
export function formatSlotTime(slot: LiveSlot): string {
  return formatTime(LIVE_SLOT_TIMES[slot]);
}

/** "Tomorrow, 8:00 AM". */
export function formatStartTime(
  {date, slot}: LiveOccurrence,
  today: LocalDate,
): string {
  const dayName =
    DAY_NAMES.get(countDaysBetween(today, date)) ?? formatWeekday(date);
  return `${dayName}, ${formatSlotTime(slot)}`;
}

/** "42:10", or "7h 05m" from one hour, which cannot be mistaken for a time of day. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs < HOUR_MS) {
    return formatDuration(remainingMs / SECOND_MS);
  }
  const minutes = String(Math.floor((remainingMs % HOUR_MS) / MINUTE_MS));
  return `${Math.floor(remainingMs / HOUR_MS)}h ${minutes.padStart(2, '0')}m`;
}
