import {useCallback} from 'react';

import type {Product} from '../../device/billing';
import {fetchMembershipProduct} from '../../services/membership/fetchMembershipProduct';
import {useDeviceServices} from '../useDeviceServices';
import {useRequest} from '../useRequest';
import type {Resource} from '../useSubscription';

/** Asks the store for the membership's price, and again after each reconnection. */
export function useMembershipProduct(): Resource<Product> {
  const services = useDeviceServices();
  return useRequest(
    useCallback(() => fetchMembershipProduct(services), [services]),
  );
}
