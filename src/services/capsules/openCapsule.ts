import {encryptedBodySchema, openCapsuleContract} from '@sotto/domain/capsules';

import type {AccountScope} from '../AccountScope';
import {callFunction} from '../server/callFunction';
import {getCacheKey} from '../storage/accountPaths';
import {readStoredValue, writeStoredValue} from '../storage/storedValue';
import {decryptBody} from './bodyCipher';
import {loadCapsuleKey} from './loadCapsuleKey';

export function getBodyCacheKey(uid: string, capsuleId: string): string {
  return getCacheKey(uid, `capsuleBody:${capsuleId}`);
}

/** Gives the decrypted body. The ciphertext is cached, so an opened capsule can be reread offline. */
export async function openCapsule(
  scope: AccountScope,
  capsuleId: string,
): Promise<string> {
  const {uid, storage} = scope;
  const cacheKey = getBodyCacheKey(uid, capsuleId);
  const key = await loadCapsuleKey(scope);
  const encryptedBody =
    (await readStoredValue(storage, cacheKey, encryptedBodySchema)) ??
    (await callFunction(scope, openCapsuleContract, {capsuleId}));
  const body = decryptBody(encryptedBody, capsuleId, key);
  await writeStoredValue(storage, cacheKey, encryptedBody);
  return body;
}
