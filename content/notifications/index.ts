import type {AppNotification} from '@sotto/domain/notifications';
import type {EpochMs} from '@sotto/domain/schemas';

import texts from './texts.json';

export const NOTIFICATION_TEXTS = texts;

export function getCapsuleNotificationId(capsuleId: string): string {
  return `capsule_${capsuleId}`;
}

/** The app schedules and the server pushes the same notification, under the same id. */
export function createCapsuleNotification(
  capsuleId: string,
  timeMs: EpochMs,
): AppNotification {
  return {
    ...texts.capsule,
    id: getCapsuleNotificationId(capsuleId),
    timeMs,
    target: {kind: 'capsule', capsuleId},
  };
}
