import {useCallback} from 'react';

import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useForegroundEffect} from '../../../../hooks/useForegroundEffect';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {syncTimezone} from '../../../../services/account/syncTimezone';

/** Does not react to the profile, or two open devices in different zones would overwrite each other without end. */
export function TimezoneSync(): null {
  const scope = useAccountScope();
  const isOnline = useIsOnline();
  useForegroundEffect(
    useCallback(() => {
      if (isOnline) {
        // The next foreground or reconnection repeats a failed update.
        syncTimezone(scope).catch(() => {});
      }
    }, [scope, isOnline]),
  );
  return null;
}
