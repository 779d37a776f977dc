import type {AppNotification} from '@sotto/domain/notifications';

import type {Clock} from '../../src/device/clock';
import {createTapEmitter} from '../../src/device/createTapEmitter';
import type {Permissions} from '../../src/device/permissions';
import type {Push} from '../../src/device/push';
import {createId} from '../../src/services/createId';
import {createDevSetting, type DevSetting} from '../fakes/DevSetting';

/** What the operating system keeps while the app is closed. */
export interface PushState {
  token: string;
  scheduled: AppNotification[];
  /** Oldest first. Equal ids are not collapsed, so a test sees a duplicate. */
  displayed: AppNotification[];
}

export interface FakePush extends Push {
  state: DevSetting<PushState>;
  /** Fires what the clock has passed. */
  fireDueNotifications(): Promise<void>;
  /** Without permission, `notifications` are dropped. */
  displayNotifications(notifications: AppNotification[]): Promise<void>;
  tapNotification(notification: AppNotification): void;
}

export function createPushState(): PushState {
  return {token: createId(), scheduled: [], displayed: []};
}

function omitId(
  notifications: AppNotification[],
  id: string,
): AppNotification[] {
  return notifications.filter(notification => notification.id !== id);
}

export function createFakePush(
  clock: Clock,
  permissions: Permissions,
  state = createDevSetting(createPushState()),
): FakePush {
  const taps = createTapEmitter();

  function updateState(changes: Partial<PushState>): void {
    state.setValue({...state.getValue(), ...changes});
  }

  async function displayNotifications(
    notifications: AppNotification[],
  ): Promise<void> {
    if ((await permissions.getStatus('notifications')) === 'granted') {
      updateState({
        displayed: [...state.getValue().displayed, ...notifications],
      });
    }
  }

  return {
    state,
    displayNotifications,
    requestPermission: () => permissions.requestPermission('notifications'),
    getToken: async () => state.getValue().token,
    onMessage: taps.onTap,
    getScheduledIds: async () => state.getValue().scheduled.map(({id}) => id),
    cancelAll: async () => state.setValue(createPushState()),
    async schedule(notification) {
      const others = omitId(state.getValue().scheduled, notification.id);
      updateState({scheduled: [...others, notification]});
    },
    async cancelScheduled(id) {
      updateState({scheduled: omitId(state.getValue().scheduled, id)});
    },
    async fireDueNotifications() {
      const nowMs = clock.getNow();
      const {scheduled} = state.getValue();
      updateState({scheduled: scheduled.filter(({timeMs}) => timeMs > nowMs)});
      await displayNotifications(
        scheduled.filter(({timeMs}) => timeMs <= nowMs),
      );
    },
    tapNotification(notification) {
      updateState({
        displayed: omitId(state.getValue().displayed, notification.id),
      });
      taps.emitTap(notification);
    },
  };
}
