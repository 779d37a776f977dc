import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LiveSlot} from '@sotto/domain/live';

import {
  mergePermissionStatus,
  type PermissionStatus,
} from '../../device/permissions';

/** The choices that belong to this phone. The two daily times are in the profile. */
interface RemindersState {
  /** Null until the first check. */
  permissionStatus: PermissionStatus | null;
  liveSlots: LiveSlot[];
  isTrialReminderEnabled: boolean;
  isPracticePromptDismissed: boolean;
}

const initialState: RemindersState = {
  permissionStatus: null,
  liveSlots: [],
  isTrialReminderEnabled: true,
  isPracticePromptDismissed: false,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    setPermissionStatus(
      state,
      {payload: status}: PayloadAction<PermissionStatus>,
    ) {
      state.permissionStatus = mergePermissionStatus(
        state.permissionStatus,
        status,
      );
    },
    toggleLiveSlot(state, {payload: slot}: PayloadAction<LiveSlot>) {
      state.liveSlots = state.liveSlots.includes(slot)
        ? state.liveSlots.filter(enabledSlot => enabledSlot !== slot)
        : [...state.liveSlots, slot];
    },
    setTrialReminderEnabled(state, action: PayloadAction<boolean>) {
      state.isTrialReminderEnabled = action.payload;
    },
    dismissPracticePrompt(state) {
      state.isPracticePromptDismissed = true;
    },
  },
});
