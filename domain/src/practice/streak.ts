import {z} from 'zod';
import {type LocalDate, localDateSchema} from '../schemas';
import {addDays, countDaysBetween} from '../time';

/** Practice that reaches the server later than this is stored, but leaves the streak unchanged. */
export const MAX_SYNC_DELAY_DAYS = 7;

// A late date joins a run that ended the day before it, and a change of zone can move today back by two dates.
const RUN_RETENTION_DAYS = MAX_SYNC_DELAY_DAYS + 3;

/** Consecutive practice dates, both ends included. */
const runSchema = z.object({
  startDate: localDateSchema,
  endDate: localDateSchema,
});
type Run = z.infer<typeof runSchema>;

/** users/{uid}/state/streak */
export const streakSchema = z.object({
  /** The length of the run that ends on `lastDate`. Show `getCurrentStreak` instead. */
  current: z.number().int(),
  best: z.number().int(),
  lastDate: localDateSchema.nullable(),
  /** Oldest first. Holds only the runs that a late date can still extend, so its size is bounded. */
  recentRuns: z.array(runSchema),
});
export type Streak = z.infer<typeof streakSchema>;

export const EMPTY_STREAK: Streak = {
  current: 0,
  best: 0,
  lastDate: null,
  recentRuns: [],
};

function countRunDays({startDate, endDate}: Run): number {
  return countDaysBetween(startDate, endDate) + 1;
}

function insertDate(runs: Run[], date: LocalDate): Run[] {
  const previousRun = runs.find(run => run.endDate === addDays(date, -1));
  const nextRun = runs.find(run => run.startDate === addDays(date, 1));
  const mergedRun = {
    startDate: previousRun?.startDate ?? date,
    endDate: nextRun?.endDate ?? date,
  };
  return [
    ...runs.filter(run => run.endDate < mergedRun.startDate),
    mergedRun,
    ...runs.filter(run => run.startDate > mergedRun.endDate),
  ];
}

/** Valid for a `date` within MAX_SYNC_DELAY_DAYS of today. */
export function hasPracticeDate(streak: Streak, date: LocalDate): boolean {
  return streak.recentRuns.some(
    run => run.startDate <= date && date <= run.endDate,
  );
}

/** Idempotent, and independent of the order in which dates arrive. */
export function addPracticeDate(
  streak: Streak,
  date: LocalDate,
  today: LocalDate,
): Streak {
  const isTooLate = countDaysBetween(date, today) > MAX_SYNC_DELAY_DAYS;
  if (isTooLate || hasPracticeDate(streak, date)) {
    return streak;
  }
  const runs = insertDate(streak.recentRuns, date);
  const lastRun = runs[runs.length - 1];
  const retentionDate = addDays(today, -RUN_RETENTION_DAYS);
  return {
    current: countRunDays(lastRun),
    best: Math.max(streak.best, ...runs.map(countRunDays)),
    lastDate: lastRun.endDate,
    recentRuns: runs.filter(run => run.endDate >= retentionDate),
  };
}

/** 0 once a whole local date has passed with no practice. */
export function getCurrentStreak(streak: Streak, today: LocalDate): number {
  const isUnbroken =
    streak.lastDate !== null && streak.lastDate >= addDays(today, -1);
  return isUnbroken ? streak.current : 0;
}
