import type {EpochMs} from '@sotto/domain/schemas';
import {SECOND_MS} from '@sotto/domain/time';
import {useCallback, useSyncExternalStore} from 'react';

const CHECKS_PER_RESOLUTION = 5;

/** `getNow()` rounded down to `resolutionMs`. The component renders only when that changes. */
export function useRoundedTime(
  getNow: () => EpochMs,
  resolutionMs: number,
): EpochMs {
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
    () => Math.floor(getNow() / resolutionMs) * resolutionMs,
  );
}
