import type {EpochMs, LocalDate} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';
import moment from 'moment';

/** "January 8, 2027". */
export function formatDate(date: LocalDate): string {
  return moment.utc(date).format('MMMM D, YYYY');
}

/** The date of `timeMs` in `timezone`. */
export function formatTimestamp(timeMs: EpochMs, timezone: string): string {
  return formatDate(getLocalDate(timeMs, timezone));
}

/** "Friday". */
export function formatWeekday(date: LocalDate): string {
  return moment.utc(date).format('dddd');
}
