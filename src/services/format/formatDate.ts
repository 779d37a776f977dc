import type {LocalDate} from '@sotto/domain/schemas';
import moment from 'moment';

/** "January 8, 2027". */
export function formatDate(date: LocalDate): string {
  return moment.utc(date).format('MMMM D, YYYY');
}
