import moment from 'moment-timezone';
import {z} from 'zod';

import type {EpochMs, LocalDate} from '../schemas';

const DATE_FORMAT = 'YYYY-MM-DD';

/** An IANA zone name. */
export const timezoneSchema = z
  .string()
  .refine(name => moment.tz.zone(name) !== null);

/** A wall-clock time as HH:mm. */
export const localTimeSchema = z.iso.time({precision: -1});

export function getLocalDate(timeMs: EpochMs, timezone: string): LocalDate {
  return moment.tz(timeMs, timezone).format(DATE_FORMAT);
}

/** The instant at which clocks in `timezone` show `localTime` (HH:mm) on `date`. */
export function getEpochMs(
  date: LocalDate,
  localTime: string,
  timezone: string,
): EpochMs {
  return moment.tz(`${date}T${localTime}`, timezone).valueOf();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addYears(date: LocalDate, yearCount: number): LocalDate {
  return moment.utc(date).add(yearCount, 'years').format(DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}
