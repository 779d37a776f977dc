import type {EntitlementStatus} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';

import type {AccountScope} from '../AccountScope';
import {submitReceipt} from './submitReceipt';

export async function restoreMembership(
  scope: AccountScope,
): Promise<EntitlementStatus> {
  const receipt = await scope.billing.restore();
  if (receipt === null) {
    throw new AppError('nothing-to-restore', 'The store returned no receipt');
  }
  return submitReceipt(scope, receipt);
}
