import {
  type CapsuleKey,
  capsuleKeySchema,
  getCapsuleKeyContract,
} from '@sotto/domain/capsules';

import type {AccountScope} from '../AccountScope';
import {ignoreFailure} from '../errors/ignoreFailure';
import {callFunction} from '../server/callFunction';
import {getAccountKey} from '../storage/accountPaths';

/** Secure storage is only a cache. It can fail after a restore to another phone, which must not block a letter. */
export async function loadCapsuleKey(scope: AccountScope): Promise<CapsuleKey> {
  const {uid, secureStorage} = scope;
  const storageKey = getAccountKey(uid, 'capsuleKey');
  const cachedJson = await secureStorage.getItem(storageKey).catch(() => null);
  if (cachedJson !== null) {
    return capsuleKeySchema.parse(JSON.parse(cachedJson));
  }
  const key = await callFunction(scope, getCapsuleKeyContract, {});
  await secureStorage
    .setItem(storageKey, JSON.stringify(key))
    .catch(ignoreFailure);
  return key;
}
