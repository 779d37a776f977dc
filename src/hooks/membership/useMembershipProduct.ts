import {useCallback} from 'react';

import type {Product} from '../../device/billing';
import {fetchMembershipProduct} from '../../services/membership/fetchMembershipProduct';
import type {Observer} from '../../services/server/listeners';
import {useDeviceServices} from '../useDeviceServices';
import {useIsOnline} from '../useIsOnline';
import {type Resource, useSubscription} from '../useSubscription';

/** Asks the store for the membership's price, and again after each reconnection. */
export function useMembershipProduct(): Resource<Product> {
  const services = useDeviceServices();
  const isOnline = useIsOnline();
  return useSubscription(
    useCallback(
      (observer: Observer<Product>) => {
        let isCurrent = true;
        if (isOnline) {
          fetchMembershipProduct(services).then(
            product => isCurrent && observer.onData(product),
            error => isCurrent && observer.onError(error),
          );
        }
        return () => {
          isCurrent = false;
        };
      },
      [services, isOnline],
    ),
  );
}
