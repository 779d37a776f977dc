import {getLesson, getWeek} from '@sotto/content/program';
import {DAYS_PER_PHASE, type TaskType} from '@sotto/domain/practice';

export const TASK_LABELS: Record<TaskType, string> = {
  listen: 'Listen',
  reflect: 'Reflect',
  affirm: 'Affirm',
};

const TASK_LENGTHS_MIN = {reflect: 5, affirm: 2};

/** "Listen · 10 min". */
export function describeTask(dayNumber: number): string {
  const {taskType} = getLesson(dayNumber);
  const lengthMin =
    taskType === 'listen'
      ? getWeek(dayNumber).lengthMin
      : TASK_LENGTHS_MIN[taskType];
  return `${TASK_LABELS[taskType]} · ${lengthMin} min`;
}

/** "Days 31–60". */
export function describePhaseDays(phaseNumber: number): string {
  const lastDayNumber = phaseNumber * DAYS_PER_PHASE;
  return `Days ${lastDayNumber - DAYS_PER_PHASE + 1}–${lastDayNumber}`;
}
