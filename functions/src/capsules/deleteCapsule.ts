import {
  type deleteCapsuleContract,
  getCapsuleBodyPath,
  getCapsulePath,
} from '@sotto/domain/capsules';
import type {CallableResponse} from '@sotto/domain/schemas';

import type {UserContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';

export async function deleteCapsule(
  {uid}: UserContext,
  {capsuleId}: {capsuleId: string},
): Promise<CallableResponse<typeof deleteCapsuleContract>> {
  await runUserTransaction(uid, async transaction => {
    transaction.delete(getReference(getCapsulePath(uid, capsuleId)));
    transaction.delete(getReference(getCapsuleBodyPath(uid, capsuleId)));
  });
  return {};
}
