import {getLesson} from '@sotto/content/program';
import {
  type Enrollment,
  getDayNumber,
  getWeekNumber,
  PROGRAM_DAY_COUNT,
} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';

interface Listen {
  sessionId: string;
  date: LocalDate;
  /** The day from whose screen the user last started a session. */
  chosenDayNumber: number | null;
}

/** The listen day that hearing a session completes: the chosen day, or else the day of `date`. */
export function findListenDayNumber(
  enrollment: Enrollment,
  {sessionId, date, chosenDayNumber}: Listen,
): number | null {
  const candidates = [
    chosenDayNumber,
    getDayNumber(enrollment.startDate, date),
  ];
  const listenDayNumber = candidates.find(
    dayNumber =>
      dayNumber !== null &&
      dayNumber <= PROGRAM_DAY_COUNT &&
      getLesson(dayNumber).taskType === 'listen' &&
      enrollment.sessionIds[getWeekNumber(dayNumber)] === sessionId &&
      !enrollment.completedDays.includes(dayNumber),
  );
  return listenDayNumber ?? null;
}
