import {
  type EntitlementStatus,
  MEMBERSHIP_PRODUCT_ID,
} from '@sotto/domain/entitlement';

import type {AccountScope} from '../AccountScope';
import {readPendingReceipt} from './pendingReceipt';
import {submitReceipt} from './submitReceipt';

/** Null when the user cancels. An unconfirmed purchase is sent again, not bought again. */
export async function purchaseMembership(
  scope: AccountScope,
): Promise<EntitlementStatus | null> {
  const receipt =
    (await readPendingReceipt(scope)) ??
    (await scope.billing.purchase(MEMBERSHIP_PRODUCT_ID));
  return receipt && submitReceipt(scope, receipt);
}
