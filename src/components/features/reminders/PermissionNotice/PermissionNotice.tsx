import type {ReactElement} from 'react';

import {useNotificationPermission} from '../../../../hooks/reminders/useNotificationPermission';
import {useOpenSettings} from '../../../../hooks/useOpenSettings';
import {Notice} from '../../../ui';

const MESSAGES = {
  capsule:
    'Notifications are off, so this letter will appear on Home on its day.',
  reminder: 'Notifications are off, so reminders can’t reach you.',
};

/** Renders nothing once notifications are allowed. */
export function PermissionNotice({
  subject,
}: {
  subject: keyof typeof MESSAGES;
}): ReactElement | null {
  const openSettings = useOpenSettings();
  const {status, requestPermission} = useNotificationPermission();
  if (status === null || status === 'granted') {
    return null;
  }
  const action =
    status === 'denied'
      ? {label: 'Open settings', onPress: openSettings}
      : {label: 'Allow notifications', onPress: requestPermission};
  return <Notice icon="bell-off" message={MESSAGES[subject]} action={action} />;
}
