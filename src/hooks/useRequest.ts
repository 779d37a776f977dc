import {useCallback, useEffect} from 'react';

import type {Observer} from '../services/server/listeners';
import {useDeviceServices} from './useDeviceServices';
import {type Resource, useSubscription} from './useSubscription';

/** The result of `loadData`, which must be memoized. It runs again after each reconnection. */
export function useRequest<Data>(
  loadData: () => Promise<Data>,
): Resource<Data> {
  const {network} = useDeviceServices();
  const resource = useSubscription(
    useCallback(
      (observer: Observer<Data>) => {
        let isCurrent = true;
        loadData().then(
          data => isCurrent && observer.onData(data),
          error => isCurrent && observer.onError(error),
        );
        return () => {
          isCurrent = false;
        };
      },
      [loadData],
    ),
  );

  const {retry} = resource;
  useEffect(() => {
    // NetInfo also reports on subscription, and when the connection type changes.
    let wasOnline = network.isOnline();
    return network.onChange(() => {
      if (network.isOnline() && !wasOnline) {
        retry();
      }
      wasOnline = network.isOnline();
    });
  }, [network, retry]);

  return resource;
}
