import {deleteCapsuleContract} from '@sotto/domain/capsules';

import type {AccountScope} from '../AccountScope';
import {callFunction} from '../server/callFunction';
import {getBodyCacheKey} from './openCapsule';

export async function deleteCapsule(
  scope: AccountScope,
  capsuleId: string,
): Promise<void> {
  await callFunction(scope, deleteCapsuleContract, {capsuleId});
  await scope.storage.removeItem(getBodyCacheKey(scope.uid, capsuleId));
}
