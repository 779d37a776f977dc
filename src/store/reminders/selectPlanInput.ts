import {createSelector} from '@reduxjs/toolkit';

import type {PlanInput} from '../../services/reminders/PlanInput';
import {capsulesSlice} from '../capsules/capsulesSlice';
import type {RootState} from '../createAccountStore';
import {selectEnrollment} from '../practice/selectEnrollment';

const selectReflectionDates = createSelector(
  [
    (state: RootState) => state.practice.recentReflections,
    (state: RootState) => state.practice.queuedItems,
  ],
  (reflections, queuedItems) =>
    [...reflections, ...queuedItems]
      .filter(({programDay}) => programDay === null)
      .map(({date}) => date),
);

export const selectPlanInput = createSelector(
  [
    (state: RootState) => state.account.profile,
    (state: RootState) => state.account.entitlement,
    (state: RootState) => state.reminders,
    capsulesSlice.selectors.selectCapsules,
    selectEnrollment,
    selectReflectionDates,
  ],
  (
    profile,
    entitlement,
    reminders,
    capsules,
    enrollment,
    reflectionDates,
  ): PlanInput => ({
    isPermissionGranted: reminders.permissionStatus === 'granted',
    entitlement: entitlement ?? null,
    capsules,
    practiceTime: profile?.reminderTime ?? null,
    reflectionTime: profile?.reflectionReminderTime ?? null,
    liveSlots: reminders.liveSlots,
    isTrialReminderEnabled: reminders.isTrialReminderEnabled,
    program: enrollment ?? null,
    reflectionDates,
  }),
);
