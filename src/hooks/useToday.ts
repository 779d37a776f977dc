import type {LocalDate} from '@sotto/domain/schemas';
import {getLocalDate, MINUTE_MS} from '@sotto/domain/time';

import {useProfile} from './account/useProfile';
import {useNow} from './useNow';

export function useToday(): LocalDate {
  return getLocalDate(useNow(MINUTE_MS), useProfile().timezone);
}
