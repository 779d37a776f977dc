import type {Billing} from '../../../src/device/billing';

export function createPreviewBilling(): Billing {
  return {};
}
