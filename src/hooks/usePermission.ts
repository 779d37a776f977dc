import {useCallback, useState} from 'react';

import {
  mergePermissionStatus,
  type PermissionName,
  type PermissionStatus,
} from '../device/permissions';
import {useDeviceServices} from './useDeviceServices';
import {useForegroundEffect} from './useForegroundEffect';

interface Permission {
  /** Null until the first check. */
  status: PermissionStatus | null;
  requestPermission(): Promise<PermissionStatus>;
}

export function usePermission(name: PermissionName): Permission {
  const {permissions} = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useForegroundEffect(
    useCallback(async () => {
      const checkedStatus = await permissions.getStatus(name);
      setStatus(knownStatus =>
        mergePermissionStatus(knownStatus, checkedStatus),
      );
    }, [permissions, name]),
  );

  async function requestPermission(): Promise<PermissionStatus> {
    // Android rejects a request that is made with no activity in the foreground.
    const requestedStatus = await permissions
      .requestPermission(name)
      .catch(() => 'undetermined' as const);
    setStatus(requestedStatus);
    return requestedStatus;
  }

  return {status, requestPermission};
}
