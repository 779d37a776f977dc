import type {LiveSlot} from '@sotto/domain/live';
import type {ReactElement} from 'react';

import {PermissionNotice} from '../../../components/features/reminders/PermissionNotice';
import {Button} from '../../../components/ui';
import {useLiveReminder} from '../../../hooks/reminders/useLiveReminder';

export function ReminderButton({slot}: {slot: LiveSlot}): ReactElement {
  const {isEnabled, toggleReminder} = useLiveReminder(slot);
  return (
    <>
      {isEnabled && <PermissionNotice subject="reminder" />}
      {isEnabled ? (
        <Button
          label="Reminder on"
          accessibilityHint={`Turns off the ${slot} reminder`}
          icon="bell-ring"
          variant="outline"
          onPress={toggleReminder}
        />
      ) : (
        <Button label={`Remind me each ${slot}`} onPress={toggleReminder} />
      )}
    </>
  );
}
