import {getCapsuleBodyPath, getCapsulePath} from '@sotto/domain/capsules';

import type {UserContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';

export async function deleteCapsule(
  {uid}: UserContext,
  {capsuleId}: {capsuleId: string},
): Promise<Record<string, never>> {
  await runUserTransaction(uid, async transaction => {
    transaction.delete(getReference(getCapsulePath(uid, capsuleId)));
    transaction.delete(getReference(getCapsuleBodyPath(uid, capsuleId)));
  });
  return {};
}
