import type {EpochMs, LocalDate} from '../schemas';
import {getLocalDate, HOUR_MS} from '../time';

const MAX_PRACTICE_DURATION_MS = 6 * HOUR_MS;

/** UTC+14, where each date begins first. */
const EARLIEST_TIMEZONE = 'Pacific/Kiritimati';

/** Practice that was left unfinished for hours counts as starting again at `nowMs`. */
export function getPracticeStart(
  startedAtMs: EpochMs,
  nowMs: EpochMs,
): EpochMs {
  return nowMs - startedAtMs <= MAX_PRACTICE_DURATION_MS ? startedAtMs : nowMs;
}

/** Practice is credited to the local date on which it started. */
export function getPracticeDate(
  startedAtMs: EpochMs,
  nowMs: EpochMs,
  timezone: string,
): LocalDate {
  return getLocalDate(getPracticeStart(startedAtMs, nowMs), timezone);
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
