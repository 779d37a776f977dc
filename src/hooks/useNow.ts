import type {EpochMs} from '@sotto/domain/schemas';

import {useDeviceServices} from './useDeviceServices';
import {useRoundedTime} from './useRoundedTime';

/** The device time rounded down to `resolutionMs`. */
export function useNow(resolutionMs: number): EpochMs {
  return useRoundedTime(useDeviceServices().clock.getNow, resolutionMs);
}
