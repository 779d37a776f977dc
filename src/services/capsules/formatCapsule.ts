import {DELIVERY_TIME} from '@sotto/domain/capsules';
import type {LocalDate} from '@sotto/domain/schemas';
import {countDaysBetween} from '@sotto/domain/time';
import moment from 'moment';

import {formatCount} from '../format/formatCount';
import {formatDate} from '../format/formatDate';
import {formatTime} from '../format/formatTime';

const MAX_DAY_COUNT = 99;
const MONTHS_PER_YEAR = 12;

function formatDayCount(dayCount: number): string {
  if (dayCount <= MAX_DAY_COUNT) {
    return formatCount(dayCount, 'day');
  }
  const monthCount = Math.round(moment.duration(dayCount, 'days').asMonths());
  const yearCount = monthCount / MONTHS_PER_YEAR;
  return yearCount === 1 || yearCount >= 2
    ? formatCount(Math.round(yearCount), 'year')
    : formatCount(monthCount, 'month');
}

/** "tomorrow", "in 18 months", "90 days ago". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (Math.abs(dayCount) <= 1) {
    return ['yesterday', 'today', 'tomorrow'][dayCount + 1];
  }
  return dayCount > 0
    ? `in ${formatDayCount(dayCount)}`
    : `${formatDayCount(-dayCount)} ago`;
}

/** "March 11, 2027 at 9:00 AM", with a no-break space in the time. */
export function formatDelivery(deliverOn: LocalDate): string {
  const time = formatTime(DELIVERY_TIME).replace(' ', '\u00A0');
  return `${formatDate(deliverOn)} at ${time}`;
}
