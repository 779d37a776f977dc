import type {EpochMs} from '@sotto/domain/schemas';
import {SECOND_MS} from '@sotto/domain/time';
import {useCallback, useMemo, useSyncExternalStore} from 'react';

import {measureClockOffset} from '../../services/live/measureClockOffset';
import {catalogSlice} from '../../store/catalog/catalogSlice';
import {useAppStore} from '../../store/typedHooks';
import {useDeviceServices} from '../useDeviceServices';

const CHECKS_PER_RESOLUTION = 5;

interface ServerClock {
  /** The device time, corrected by the last measured offset. */
  getServerNow(): EpochMs;
  synchronizeClock(): Promise<void>;
}

export function useServerClock(): ServerClock {
  const services = useDeviceServices();
  const store = useAppStore();
  return useMemo(
    () => ({
      getServerNow: () =>
        services.clock.getNow() + store.getState().catalog.clockOffsetMs,
      async synchronizeClock() {
        const clockOffsetMs = await measureClockOffset(services);
        store.dispatch(catalogSlice.actions.setClockOffsetMs(clockOffsetMs));
      },
    }),
    [services, store],
  );
}

/** The server time rounded down to `resolutionMs`. The component renders only when that changes. */
export function useServerNow(resolutionMs: number): EpochMs {
  const {getServerNow} = useServerClock();
  const intervalMs = Math.min(resolutionMs / CHECKS_PER_RESOLUTION, SECOND_MS);
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(getServerNow() / resolutionMs) * resolutionMs,
  );
}
