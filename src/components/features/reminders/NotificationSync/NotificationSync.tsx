import {useNotificationPermission} from '../../../../hooks/reminders/useNotificationPermission';
import {useNotificationPlan} from '../../../../hooks/reminders/useNotificationPlan';
import {useNotificationTaps} from '../../../../hooks/reminders/useNotificationTaps';

export function NotificationSync(): null {
  useNotificationPermission();
  useNotificationPlan();
  useNotificationTaps();
  return null;
}
