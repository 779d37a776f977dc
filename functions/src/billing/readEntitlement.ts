import {type Entitlement, entitlementSchema} from '@sotto/domain/entitlement';
import {getStatePath} from '@sotto/domain/paths';
import type {Transaction} from 'firebase-admin/firestore';

import {readDocument} from '../platform/documents';

export function readEntitlement(
  uid: string,
  transaction?: Transaction,
): Promise<Entitlement | null> {
  return readDocument(
    getStatePath(uid, 'entitlement'),
    entitlementSchema,
    transaction,
  );
}
