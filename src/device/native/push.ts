import notifee, {
  AlarmType,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {
  type AppNotification,
  appNotificationSchema,
  type NotificationTarget,
} from '@sotto/domain/notifications';
import {Platform} from 'react-native';

import {createTapEmitter} from '../createTapEmitter';
import type {Push} from '../push';
import {nativePermissions} from './permissions';

/** Android lists these in the app's notification settings. */
const CHANNEL_NAMES: Record<NotificationTarget['kind'], string> = {
  capsule: 'Time capsules',
  practice: 'Daily practice',
  reflection: 'Evening reflection',
  live: 'Live sessions',
  trial: 'Membership',
};

async function scheduleNotification(
  notification: AppNotification,
): Promise<void> {
  const {id, timeMs, title, body, target} = notification;
  await notifee.createChannel({
    id: target.kind,
    name: CHANNEL_NAMES[target.kind],
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: {json: JSON.stringify(notification)},
      android: {
        channelId: target.kind,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default', threadId: target.kind},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: timeMs,
      // An inexact alarm fires in Doze and needs no special access. Android 14 denies exact alarms by default.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Call this while the entry module loads: notifee needs its background handler before any event. */
export function createNativePush(): Push {
  const taps = createTapEmitter();

  function reportTap(notification: Notification | undefined): void {
    const json = notification?.data?.json;
    if (typeof json === 'string') {
      taps.emitTap(appNotificationSchema.parse(JSON.parse(json)));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission: () =>
      nativePermissions.requestPermission('notifications'),
    getToken: async () => null,
    onMessage(listener) {
      // iOS reports the tap that launched the app as a foreground event.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => reportTap(initial?.notification))
          // After a failure the app opens on Home.
          .catch(() => {});
      }
      return taps.onTap(listener);
    },
    schedule: scheduleNotification,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
