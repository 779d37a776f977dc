import {createSelector} from '@reduxjs/toolkit';
import {addCompletedDay} from '@sotto/domain/practice';

import type {RootState} from '../createAccountStore';

/** The enrollment with queued days completed. Undefined until it has been read, and null when there is none. */
export const selectEnrollment = createSelector(
  [
    (state: RootState) => state.practice.enrollment,
    (state: RootState) => state.practice.queuedItems,
  ],
  (storedEnrollment, queuedItems) =>
    storedEnrollment &&
    queuedItems.reduce(
      (enrollment, {programDay, date}) =>
        programDay ? addCompletedDay(enrollment, programDay, date) : enrollment,
      storedEnrollment,
    ),
);
