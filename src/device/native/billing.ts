import type {Billing} from '../billing';

export function createNativeBilling(): Billing {
  return {};
}
