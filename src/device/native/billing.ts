import {AppError} from '@sotto/domain/errors';

import type {Billing} from '../billing';

async function rejectRequest(): Promise<never> {
  throw new AppError('store-unavailable', 'No store adapter is configured');
}

/** No store is connected, so every request fails. See docs/membership.md. */
export function createNativeBilling(): Billing {
  return {
    getProducts: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    onUpdate: () => () => {},
  };
}
