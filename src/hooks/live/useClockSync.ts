import {useCallback} from 'react';

import {useForegroundEffect} from '../useForegroundEffect';
import {useIsOnline} from '../useIsOnline';
import {useServerClock} from './useServerClock';

/** Measures the clock offset again on reconnecting and on returning to the foreground. */
export function useClockSync(isEnabled: boolean): void {
  const {synchronizeClock} = useServerClock();
  const isOnline = useIsOnline();
  useForegroundEffect(
    useCallback(() => {
      if (isEnabled && isOnline) {
        // Countdowns keep the previous offset. Joining measures again and reports a failure.
        synchronizeClock().catch(() => undefined);
      }
    }, [isEnabled, isOnline, synchronizeClock]),
  );
}
