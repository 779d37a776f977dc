import type {AppNotification} from '@sotto/domain/notifications';

import type {PermissionStatus} from './permissions';
import type {Unsubscribe} from './subscription';

export interface Push {
  requestPermission(): Promise<PermissionStatus>;
  /** The address for server pushes. Null when the build has no push vendor. */
  getToken(): Promise<string | null>;
  /** Reports each notification that the user taps, including one that launched the app. */
  onMessage(listener: (notification: AppNotification) => void): Unsubscribe;
  /** Shows `notification` at its `timeMs`. Replaces a scheduled one with the same id. */
  schedule(notification: AppNotification): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  /** Removes scheduled and displayed notifications, and revokes any token. */
  cancelAll(): Promise<void>;
}
