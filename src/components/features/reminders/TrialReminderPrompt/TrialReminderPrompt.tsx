import type {ReactElement} from 'react';

import {useNotificationPermission} from '../../../../hooks/reminders/useNotificationPermission';
import {useTrialReminder} from '../../../../hooks/reminders/useTrialReminder';
import {PromptCard} from '../PromptCard';

export function TrialReminderPrompt(): ReactElement | null {
  const {status} = useNotificationPermission();
  const {isAvailable, isEnabled, setEnabled} = useTrialReminder();
  if (!isAvailable || !isEnabled || status !== 'undetermined') {
    return null;
  }
  return (
    <PromptCard
      title="No surprises"
      message="We can tell you two days before your trial is over."
      action={{label: 'Remind me', onPress: () => setEnabled(true)}}
      onDismiss={() => setEnabled(false)}
    />
  );
}
