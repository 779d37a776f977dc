import type {AppNotification} from '@sotto/domain/notifications';

export interface PushSender {
  /** An adapter passes `notification.id` as the platform's collapse key. */
  sendPush(token: string, notification: AppNotification): Promise<void>;
}

/** Sotto has no push vendor. Phones schedule their capsule notifications locally. */
export const releasePushSender: PushSender = {
  async sendPush() {},
};
