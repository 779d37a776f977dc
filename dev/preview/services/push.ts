import type {AppNotification} from '@sotto/domain/notifications';

import type {Clock} from '../../../src/device/clock';
import type {Permissions} from '../../../src/device/permissions';
import {callDevAction} from '../../fakes/callDevAction';
import {
  createFakePush,
  createPushState,
  type FakePush,
} from '../../push/createFakePush';
import {createStoredSetting} from '../createStoredSetting';
import {LAUNCHER_URL} from '../settings';

const POLL_INTERVAL_MS = 1000;

export function createPreviewPush(
  clock: Clock,
  permissions: Permissions,
): FakePush {
  const state = createStoredSetting('push', createPushState());
  const push = createFakePush(clock, permissions, state);

  async function pollNotifications(): Promise<void> {
    await push.fireDueNotifications();
    const serverPushes = await callDevAction<AppNotification[]>(
      LAUNCHER_URL,
      'dequeuePushes',
      {token: state.getValue().token},
    ).catch(() => []);
    await push.displayNotifications(serverPushes);
    setTimeout(pollNotifications, POLL_INTERVAL_MS);
  }

  pollNotifications();
  return push;
}
