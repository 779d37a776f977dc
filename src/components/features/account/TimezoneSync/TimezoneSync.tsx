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
    useCallback(async () => {
      if (isOnline) {
        await syncTimezone(scope);
      }
    }, [scope, isOnline]),
  );
  return null;
}
