import type {EpochMs} from '@sotto/domain/schemas';
import {useMemo} from 'react';

import {measureClockOffset} from '../../services/live/measureClockOffset';
import {catalogSlice} from '../../store/catalog/catalogSlice';
import {useAppStore} from '../../store/typedHooks';
import {useDeviceServices} from '../useDeviceServices';
import {useRoundedTime} from '../useRoundedTime';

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

/** The server time rounded down to `resolutionMs`. */
export function useServerNow(resolutionMs: number): EpochMs {
  return useRoundedTime(useServerClock().getServerNow, resolutionMs);
}
