import {LESSONS, WEEKS} from '@sotto/content/program';
import type {Enrollment} from '@sotto/domain/practice';
import {addDays, getLocalDate} from '@sotto/domain/time';

import {practiceSlice} from '../../../src/store/practice/practiceSlice';
import {TEST_NOW_MS} from './createTestServices';

/** The store action for a program whose day `dayNumber` falls on the test clock's date. */
export function createEnrollAction(
  dayNumber: number,
  changes?: Partial<Enrollment>,
) {
  return practiceSlice.actions.setEnrollment({
    enrollmentId: 'enrollment',
    focus: 'Say what I think at work.',
    themeId: 'social',
    startDate: addDays(getLocalDate(TEST_NOW_MS, 'UTC'), 1 - dayNumber),
    completedDays: [],
    tasks: LESSONS.map(({taskType}) => ({
      affirmations: ['I take my time.', 'My voice belongs here.'],
      prompt: taskType === 'reflect' ? 'Where did you speak up?' : null,
    })),
    weeklyActions: WEEKS.map(() => 'Ask one question.'),
    sessionIds: {},
    ...changes,
  });
}
