import type {LiveSlot} from '@sotto/domain/live';

import {remindersSlice} from '../../store/reminders/remindersSlice';
import {useAppDispatch, useAppSelector} from '../../store/typedHooks';
import {useNotificationPermission} from './useNotificationPermission';

interface LiveReminder {
  isEnabled: boolean;
  toggleReminder(): Promise<void>;
}

export function useLiveReminder(slot: LiveSlot): LiveReminder {
  const dispatch = useAppDispatch();
  const {requestPermission} = useNotificationPermission();
  const isEnabled = useAppSelector(state =>
    state.reminders.liveSlots.includes(slot),
  );
  return {
    isEnabled,
    async toggleReminder() {
      dispatch(remindersSlice.actions.toggleLiveSlot(slot));
      if (!isEnabled) {
        await requestPermission();
      }
    },
  };
}
