import {randomBytes} from 'node:crypto';

import {
  CAPSULE_FORMAT_VERSION,
  type CapsuleKey,
  SUBKEY_BYTES,
} from '@sotto/domain/capsules';
import {getPrivatePath} from '@sotto/domain/paths';

import {getReference, readDocument} from '../platform/documents';
import type {MasterKey} from '../platform/ServerServices';
import {runUserTransaction} from '../platform/transactions';
import {unwrapKey, wrapKey, wrappedKeySchema} from './keyWrapping';

function generateCapsuleKey(): CapsuleKey {
  return {
    formatVersion: CAPSULE_FORMAT_VERSION,
    encryptionKey: randomBytes(SUBKEY_BYTES).toString('base64'),
    macKey: randomBytes(SUBKEY_BYTES).toString('base64'),
  };
}

/** Creates a key only when none is stored: replacing one that fails to unwrap would lose every capsule. */
export function getCapsuleKey(
  uid: string,
  masterKeys: MasterKey[],
): Promise<CapsuleKey> {
  const path = getPrivatePath(uid, 'capsuleKey');
  return runUserTransaction(uid, async transaction => {
    const wrappedKey = await readDocument(path, wrappedKeySchema, transaction);
    if (wrappedKey) {
      return unwrapKey(wrappedKey, uid, masterKeys);
    }
    const capsuleKey = generateCapsuleKey();
    transaction.create(
      getReference(path),
      wrapKey(capsuleKey, uid, masterKeys[0]),
    );
    return capsuleKey;
  });
}
