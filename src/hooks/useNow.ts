import type {EpochMs} from '@sotto/domain/schemas';
import {SECOND_MS} from '@sotto/domain/time';
import {useSyncExternalStore} from 'react';

import type {Unsubscribe} from '../device/subscription';
import {useDeviceServices} from './useDeviceServices';

function subscribeToTicks(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** The device time rounded down to `resolutionMs`. The component renders only when that changes. */
export function useNow(resolutionMs: number): EpochMs {
  const {clock} = useDeviceServices();
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getNow() / resolutionMs) * resolutionMs,
  );
}
