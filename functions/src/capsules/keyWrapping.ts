import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

import {type CapsuleKey, capsuleKeySchema} from '@sotto/domain/capsules';
import {AppError} from '@sotto/domain/errors';
import {z} from 'zod';

import type {MasterKey} from '../platform/ServerServices';

const FORMAT_VERSION = 1;
const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const CIPHER_OPTIONS = {authTagLength: 16};

/** users/{uid}/private/capsuleKey */
export const wrappedKeySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  masterKeyId: z.string(),
  iv: z.instanceof(Buffer),
  ciphertext: z.instanceof(Buffer),
  authTag: z.instanceof(Buffer),
});
type WrappedKey = z.infer<typeof wrappedKeySchema>;

/** `uid` is authenticated data, so the result unwraps for no other account. */
export function wrapKey(
  capsuleKey: CapsuleKey,
  uid: string,
  masterKey: MasterKey,
): WrappedKey {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, masterKey.key, iv, CIPHER_OPTIONS);
  cipher.setAAD(Buffer.from(uid));
  const ciphertext = Buffer.concat([
    cipher.update(JSON.stringify(capsuleKey)),
    cipher.final(),
  ]);
  return {
    formatVersion: FORMAT_VERSION,
    masterKeyId: masterKey.id,
    iv,
    ciphertext,
    authTag: cipher.getAuthTag(),
  };
}

export function unwrapKey(
  {masterKeyId, iv, ciphertext, authTag}: WrappedKey,
  uid: string,
  masterKeys: MasterKey[],
): CapsuleKey {
  const masterKey = masterKeys.find(({id}) => id === masterKeyId);
  if (!masterKey) {
    throw new AppError(
      'capsule-key-unavailable',
      `masterKeyId=${masterKeyId} is not in CAPSULE_MASTER_KEYS`,
    );
  }
  try {
    const decipher = createDecipheriv(
      ALGORITHM,
      masterKey.key,
      iv,
      CIPHER_OPTIONS,
    );
    decipher.setAAD(Buffer.from(uid)).setAuthTag(authTag);
    const json = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    return capsuleKeySchema.parse(JSON.parse(json.toString()));
  } catch {
    throw new AppError(
      'capsule-key-unavailable',
      `The key of uid=${uid} failed to unwrap with masterKeyId=${masterKeyId}`,
    );
  }
}
