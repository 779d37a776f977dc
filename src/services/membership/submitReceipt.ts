import {
  type EntitlementStatus,
  type Receipt,
  validateReceiptContract,
} from '@sotto/domain/entitlement';
import {hasErrorCode} from '@sotto/domain/errors';

import type {AccountScope} from '../AccountScope';
import {callFunction} from '../server/callFunction';
import {removePendingReceipt, savePendingReceipt} from './pendingReceipt';

/** Keeps `receipt` on the device until the server accepts or refuses it, so a paid purchase is never lost. */
export async function submitReceipt(
  scope: AccountScope,
  receipt: Receipt,
): Promise<EntitlementStatus> {
  await savePendingReceipt(scope, receipt);
  try {
    const {status} = await callFunction(scope, validateReceiptContract, {
      receipt,
    });
    await removePendingReceipt(scope);
    return status;
  } catch (error) {
    if (
      hasErrorCode(
        error,
        'invalid-input',
        'receipt-invalid',
        'receipt-owned-by-other-account',
      )
    ) {
      await removePendingReceipt(scope);
    }
    throw error;
  }
}
