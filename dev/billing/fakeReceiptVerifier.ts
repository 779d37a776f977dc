import {MEMBERSHIP_PRODUCT_ID} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';

import type {ReceiptVerifier} from '../../functions/src/billing/ReceiptVerifier';
import {listPeriods} from './fakeSubscription';
import {readFakeSubscription} from './storedSubscriptions';

/** Answers from the fake store's own records. Of the receipt, it reads only `token`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt({token}, nowMs) {
    const subscription = await readFakeSubscription(token);
    if (subscription === null) {
      throw new AppError(
        'receipt-invalid',
        'The fake store did not issue this token',
      );
    }
    return {
      storeTransactionId: subscription.storeTransactionId,
      productId: MEMBERSHIP_PRODUCT_ID,
      periods: listPeriods(subscription, nowMs),
      isCancelled: subscription.renewal === 'cancelled',
    };
  },
};
