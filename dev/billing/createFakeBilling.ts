import type {Billing} from '../../src/device/billing';

export function createFakeBilling(): Billing {
  return {};
}
