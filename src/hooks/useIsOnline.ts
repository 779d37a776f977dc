import {useSyncExternalStore} from 'react';

import {useDeviceServices} from './useDeviceServices';

export function useIsOnline(): boolean {
  const {network} = useDeviceServices();
  return useSyncExternalStore(network.onChange, network.isOnline);
}
