import {useCallback, useState} from 'react';

import type {PermissionName, PermissionStatus} from '../device/permissions';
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
      // Android reports a permanent denial only to a request. A check then says `undetermined`.
      setStatus(knownStatus =>
        knownStatus === 'denied' && checkedStatus === 'undetermined'
          ? knownStatus
          : checkedStatus,
      );
    }, [permissions, name]),
  );

  async function requestPermission(): Promise<PermissionStatus> {
    const requestedStatus = await permissions.requestPermission(name);
    setStatus(requestedStatus);
    return requestedStatus;
  }

  return {status, requestPermission};
}
