import {entitlementSchema, hasMemberAccess} from '@sotto/domain/entitlement';
import {AppError} from '@sotto/domain/errors';
import {getStatePath} from '@sotto/domain/paths';
import type {Transaction} from 'firebase-admin/firestore';

import {readDocument} from '../platform/documents';

export async function requireMembership(
  uid: string,
  transaction?: Transaction,
): Promise<void> {
  const entitlement = await readDocument(
    getStatePath(uid, 'entitlement'),
    entitlementSchema,
    transaction,
  );
  const status = entitlement?.status ?? 'none';
  if (!hasMemberAccess(status)) {
    throw new AppError(
      'membership-required',
      `Entitlement status=${status} gives no member access`,
    );
  }
}
