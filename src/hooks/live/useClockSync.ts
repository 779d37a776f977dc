import {useCallback} from 'react';

import {useForegroundEffect} from '../useForegroundEffect';
import {useIsOnline} from '../useIsOnline';
import {useServerClock} from './useServerClock';

/** Measures the clock offset again on reconnecting and on returning to the foreground. */
export function useClockSync(isEnabled: boolean): void {
  const {synchronizeClock} = useServerClock();
  const isOnline = useIsOnline();
  useForegroundEffect(
    useCallback(async () => {
      if (isEnabled && isOnline) {
        // After a failure, countdowns keep the previous offset. Joining measures again.
        await synchronizeClock();
      }
    }, [isEnabled, isOnline, synchronizeClock]),
  );
}
