import {z} from 'zod';
import {idSchema, type LocalDate, localDateSchema} from '../schemas';
import {themeIdSchema} from '../themes';
import {addDays, countDaysBetween} from '../time';

export const PROGRAM_DAY_COUNT = 90;
export const DAYS_PER_PHASE = 30;
export const DAYS_PER_WEEK = 7;

export const dayNumberSchema = z.number().int().min(1).max(PROGRAM_DAY_COUNT);

export const taskTypeSchema = z.enum(['listen', 'reflect', 'affirm']);
export type TaskType = z.infer<typeof taskTypeSchema>;

/** One day's text that depends on the focus. */
const programTaskSchema = z.object({
  /** The lines of an affirm day, or the single line of any other day. */
  affirmations: z.array(z.string()).min(1),
  /** Reflect days only. */
  prompt: z.string().nullable(),
});
export type ProgramTask = z.infer<typeof programTaskSchema>;

/** users/{uid}/state/program */
export const enrollmentSchema = z.object({
  enrollmentId: idSchema,
  focus: z.string(),
  themeId: themeIdSchema,
  startDate: localDateSchema,
  completedDays: z.array(dayNumberSchema),
  /** One a day, in order. */
  tasks: z.array(programTaskSchema).length(PROGRAM_DAY_COUNT),
  /** One real-world action a week, in order. */
  weeklyActions: z.array(z.string()),
  /** By week number. A week has no entry until its session is drafted. */
  sessionIds: z.record(z.string(), idSchema.optional()),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

/** Names the enrollment, so that a queued task cannot complete a day of a later program. */
export const programDayKeySchema = z.object({
  enrollmentId: idSchema,
  dayNumber: dayNumberSchema,
});
export type ProgramDayKey = z.infer<typeof programDayKeySchema>;

type ProgramProgress = Pick<Enrollment, 'startDate' | 'completedDays'>;
export type DayStatus = 'completed' | 'today' | 'missed' | 'future';

/** Exceeds PROGRAM_DAY_COUNT after the last day. Never below 1, because a move west can put `date` before `startDate`. */
export function getDayNumber(startDate: LocalDate, date: LocalDate): number {
  return Math.max(1, countDaysBetween(startDate, date) + 1);
}

export function getDayDate(startDate: LocalDate, dayNumber: number): LocalDate {
  return addDays(startDate, dayNumber - 1);
}

export function getWeekNumber(dayNumber: number): number {
  return Math.ceil(dayNumber / DAYS_PER_WEEK);
}

export function getPhaseNumber(dayNumber: number): number {
  return Math.ceil(dayNumber / DAYS_PER_PHASE);
}

export function getDayStatus(
  {startDate, completedDays}: ProgramProgress,
  dayNumber: number,
  today: LocalDate,
): DayStatus {
  if (completedDays.includes(dayNumber)) {
    return 'completed';
  }
  const todayNumber = getDayNumber(startDate, today);
  if (dayNumber === todayNumber) {
    return 'today';
  }
  return dayNumber < todayNumber ? 'missed' : 'future';
}

/** True once the last day is completed or past. */
export function isProgramFinished(
  progress: ProgramProgress,
  today: LocalDate,
): boolean {
  const lastDayStatus = getDayStatus(progress, PROGRAM_DAY_COUNT, today);
  return lastDayStatus === 'completed' || lastDayStatus === 'missed';
}

/** Returns `enrollment` itself when `programDay` belongs to another enrollment, is completed, or was not open on `date`. */
export function addCompletedDay(
  enrollment: Enrollment,
  {enrollmentId, dayNumber}: ProgramDayKey,
  date: LocalDate,
): Enrollment {
  const status = getDayStatus(enrollment, dayNumber, date);
  const isOpen = status === 'today' || status === 'missed';
  if (enrollmentId !== enrollment.enrollmentId || !isOpen) {
    return enrollment;
  }
  return {
    ...enrollment,
    completedDays: [...enrollment.completedDays, dayNumber],
  };
}
