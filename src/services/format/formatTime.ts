import moment from 'moment';

/** "8:00 PM" for the `localTime` 20:00. */
export function formatTime(localTime: string): string {
  return moment.utc(localTime, 'HH:mm').format('h:mm A');
}
