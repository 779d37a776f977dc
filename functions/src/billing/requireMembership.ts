import {hasMemberAccess} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';
import type {Transaction} from 'firebase-admin/firestore';

import {readEntitlement} from './readEntitlement';

export async function requireMembership(
  uid: string,
  transaction?: Transaction,
): Promise<void> {
  const status = (await readEntitlement(uid, transaction))?.status ?? 'none';
  if (!hasMemberAccess(status)) {
    throw new AppError(
      'membership-required',
      `Entitlement status=${status} gives no member access`,
    );
  }
}
