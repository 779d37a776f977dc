import {useEffect, useState} from 'react';

import {updateProfile} from '../../services/account/updateProfile';
import {useProfile} from '../account/useProfile';
import {useAccountScope} from '../useAccountScope';
import {type Action, useAction} from '../useAction';
import {useNotificationPermission} from './useNotificationPermission';

const DEFAULT_TIMES = {reminderTime: '07:30', reflectionReminderTime: '21:00'};

export type ReminderField = keyof typeof DEFAULT_TIMES;

interface DailyReminder {
  /** HH:mm, or null when the reminder is off. A change shows at once and reverts if saving fails. */
  time: string | null;
  defaultTime: string;
  save: Action<[time: string | null]>;
}

export function useDailyReminder(field: ReminderField): DailyReminder {
  const scope = useAccountScope();
  const savedTime = useProfile()[field];
  const {requestPermission} = useNotificationPermission();
  const [chosenTime, setChosenTime] = useState(savedTime);
  useEffect(() => setChosenTime(savedTime), [savedTime]);

  const save = useAction(async (time: string | null) => {
    setChosenTime(time);
    if (time !== null) {
      await requestPermission();
    }
    await updateProfile(scope, {[field]: time});
  });

  return {
    time: save.error ? savedTime : chosenTime,
    defaultTime: DEFAULT_TIMES[field],
    save,
  };
}
