import type {EpochMs, LocalDate} from '../schemas';
import {getLocalDate, HOUR_MS} from '../time';

/** Practice that stays unfinished for longer counts as started again when it is finished. */
const MAX_PRACTICE_DURATION_MS = 6 * HOUR_MS;

/** UTC+14, where each date begins first. */
const EARLIEST_TIMEZONE = 'Pacific/Kiritimati';

/** The local date to which one practice is credited: the date on which it started. */
export function getPracticeDate(
  startedAtMs: EpochMs,
  finishedAtMs: EpochMs,
  timezone: string,
): LocalDate {
  const isContinuous = finishedAtMs - startedAtMs <= MAX_PRACTICE_DURATION_MS;
  return getLocalDate(isContinuous ? startedAtMs : finishedAtMs, timezone);
}

/** A `date` that has not begun in any zone comes from a wrong device clock, and becomes today. */
export function clampPracticeDate(
  date: LocalDate,
  nowMs: EpochMs,
  timezone: string,
): LocalDate {
  return date <= getLocalDate(nowMs, EARLIEST_TIMEZONE)
    ? date
    : getLocalDate(nowMs, timezone);
}
