import type {AppNotification} from '@sotto/domain/notifications';

import type {Push} from './push';

interface TapEmitter {
  emitTap(notification: AppNotification): void;
  onTap: Push['onMessage'];
}

/**
 * A tap that launches the app precedes the navigator, so it is buffered for the one listener.
 * Android can report that tap twice, as an event and as the initial notification.
 */
export function createTapEmitter(): TapEmitter {
  const emittedKeys = new Set<string>();
  let currentListener: ((notification: AppNotification) => void) | null = null;
  let bufferedTap: AppNotification | null = null;

  function flushTap(): void {
    if (currentListener && bufferedTap) {
      currentListener(bufferedTap);
      bufferedTap = null;
    }
  }

  return {
    emitTap(notification) {
      const key = `${notification.id}@${notification.timeMs}`;
      if (!emittedKeys.has(key)) {
        emittedKeys.add(key);
        bufferedTap = notification;
        flushTap();
      }
    },
    onTap(listener) {
      currentListener = listener;
      flushTap();
      return () => {
        currentListener = null;
      };
    },
  };
}
