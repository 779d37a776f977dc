import {MEMBERSHIP_PRODUCT_ID} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';

import type {Product} from '../../device/billing';
import type {DeviceServices} from '../../device/DeviceServices';
import {sendRequest} from '../server/sendRequest';

export async function fetchMembershipProduct(
  services: DeviceServices,
): Promise<Product> {
  const products = await sendRequest(services, () =>
    services.billing.getProducts(),
  );
  const product = products.find(
    ({productId}) => productId === MEMBERSHIP_PRODUCT_ID,
  );
  if (!product) {
    throw new AppError(
      'store-unavailable',
      `The store does not list productId=${MEMBERSHIP_PRODUCT_ID}`,
    );
  }
  return product;
}
