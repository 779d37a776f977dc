import type {Receipt, StoreSubscription} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';
import type {EpochMs} from '@sotto/domain/schemas';

export interface ReceiptVerifier {
  /**
   * Asks the store for the present state of the subscription behind `receipt.token`.
   * Rejects with `receipt-invalid` when the store disowns it, and with
   * `store-unavailable` when the store does not answer.
   */
  verifyReceipt(receipt: Receipt, nowMs: EpochMs): Promise<StoreSubscription>;
}

/** No store is connected, so no receipt can be confirmed. See docs/membership.md. */
export const releaseReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt() {
    throw new AppError('receipt-invalid', 'No store verifier is configured');
  },
};
