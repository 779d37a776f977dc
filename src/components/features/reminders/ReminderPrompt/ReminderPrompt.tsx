import {type ReactElement, useState} from 'react';

import {useProfile} from '../../../../hooks/account/useProfile';
import {useDailyReminder} from '../../../../hooks/reminders/useDailyReminder';
import {useNotificationPermission} from '../../../../hooks/reminders/useNotificationPermission';
import {formatTime} from '../../../../services/format/formatTime';
import {remindersSlice} from '../../../../store/reminders/remindersSlice';
import {useAppDispatch, useAppSelector} from '../../../../store/typedHooks';
import {PickerSheet} from '../../../modals';
import {ErrorNotice, Notice} from '../../../ui';
import {PermissionNotice} from '../PermissionNotice';
import {PromptCard} from '../PromptCard';

/** Offers the practice reminder until it is set or declined. A new phone offers it again, to obtain permission. */
export function ReminderPrompt(): ReactElement | null {
  const dispatch = useAppDispatch();
  const {reminderTime} = useProfile();
  const {status} = useNotificationPermission();
  const {defaultTime, save} = useDailyReminder('reminderTime');
  const isDismissed = useAppSelector(
    state => state.reminders.isPracticePromptDismissed,
  );
  const [isPicking, setIsPicking] = useState(false);
  const [hasChosenTime, setHasChosenTime] = useState(false);

  function chooseTime(time: string): void {
    setHasChosenTime(true);
    save.run(time);
  }

  if (hasChosenTime && reminderTime !== null) {
    return status === 'granted' ? (
      <Notice
        icon="bell-ring"
        message={`We’ll remind you at ${formatTime(reminderTime)}. You can change this in Settings.`}
      />
    ) : (
      <PermissionNotice subject="reminder" />
    );
  }
  if (isDismissed || (reminderTime !== null && status !== 'undetermined')) {
    return null;
  }
  return (
    <>
      <PromptCard
        title="Give it a time of day"
        message="One reminder, skipped when you’ve already practiced."
        action={{label: 'Pick a time', onPress: () => setIsPicking(true)}}
        isLoading={save.isPending}
        onDismiss={() =>
          dispatch(remindersSlice.actions.dismissPracticePrompt())
        }
      />
      <ErrorNotice message={save.errorMessage} />
      <PickerSheet
        isVisible={isPicking}
        title="Remind me at"
        mode="time"
        value={reminderTime ?? defaultTime}
        onSelect={chooseTime}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
