import {useEffect, useState} from 'react';

import {clearDeviceData} from '../../services/account/clearDeviceData';
import {ignoreFailure} from '../../services/errors/ignoreFailure';
import {useDeviceServices} from '../useDeviceServices';

/** Gives true once the cleanup has settled. A failed one runs again at the next signed-out launch. */
export function useSignOutCleanup(): boolean {
  const services = useDeviceServices();
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    clearDeviceData(services)
      .catch(ignoreFailure)
      .then(() => setIsSettled(true));
  }, [services]);
  return isSettled;
}
