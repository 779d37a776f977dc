import {
  addPracticeDate,
  DAYS_PER_WEEK,
  EMPTY_STREAK,
  getCurrentStreak,
  hasPracticeDate,
} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';
import {addDays} from '@sotto/domain/time';

import {useAppSelector} from '../../store/typedHooks';
import {useToday} from '../useToday';

interface StreakSummary {
  isLoaded: boolean;
  current: number;
  best: number;
  hasPracticedToday: boolean;
  /** The last seven dates, ending with today. */
  recentDays: {date: LocalDate; hasPractice: boolean}[];
}

/** The server's streak together with queued practice, as of the device's date. */
export function useStreak(): StreakSummary {
  const today = useToday();
  const storedStreak = useAppSelector(state => state.practice.streak);
  const queuedItems = useAppSelector(state => state.practice.queuedItems);
  const streak = queuedItems.reduce(
    (previous, {date}) => addPracticeDate(previous, date, today),
    storedStreak ?? EMPTY_STREAK,
  );
  return {
    isLoaded: storedStreak !== undefined,
    current: getCurrentStreak(streak, today),
    best: streak.best,
    hasPracticedToday: hasPracticeDate(streak, today),
    recentDays: Array.from({length: DAYS_PER_WEEK}, (_, index) => {
      const date = addDays(today, index + 1 - DAYS_PER_WEEK);
      return {date, hasPractice: hasPracticeDate(streak, date)};
    }),
  };
}
