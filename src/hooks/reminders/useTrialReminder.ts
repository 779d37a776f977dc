import {MINUTE_MS} from '@sotto/domain/time';

import {getTrialReminderMs} from '../../services/reminders/planNotifications';
import {remindersSlice} from '../../store/reminders/remindersSlice';
import {useAppDispatch, useAppSelector} from '../../store/typedHooks';
import {useProfile} from '../account/useProfile';
import {useNow} from '../useNow';
import {useNotificationPermission} from './useNotificationPermission';

interface TrialReminder {
  /** True during a trial, until the time of its reminder. */
  isAvailable: boolean;
  isEnabled: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function useTrialReminder(): TrialReminder {
  const dispatch = useAppDispatch();
  const {requestPermission} = useNotificationPermission();
  const entitlement = useAppSelector(state => state.account.entitlement);
  const nowMs = useNow(MINUTE_MS);
  const {timezone} = useProfile();
  return {
    isAvailable:
      entitlement?.status === 'trial' &&
      nowMs < getTrialReminderMs(entitlement.periodEnd, timezone),
    isEnabled: useAppSelector(state => state.reminders.isTrialReminderEnabled),
    async setEnabled(isEnabled) {
      dispatch(remindersSlice.actions.setTrialReminderEnabled(isEnabled));
      if (isEnabled) {
        await requestPermission();
      }
    },
  };
}
