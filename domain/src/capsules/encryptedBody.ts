import {z} from 'zod';

import {CAPSULE_BODY_LIMITS} from './capsule';

export const CAPSULE_FORMAT_VERSION = 1;
export const AES_BLOCK_BYTES = 16;
export const SUBKEY_BYTES = 32;

const MAC_BYTES = 32;
const MAX_BYTES_PER_CHARACTER = 4;
const MAX_CIPHERTEXT_BYTES =
  CAPSULE_BODY_LIMITS.max * MAX_BYTES_PER_CHARACTER + AES_BLOCK_BYTES;

function getBase64Length(byteCount: number): number {
  return 4 * Math.ceil(byteCount / 3);
}

/** One for each account. */
export const capsuleKeySchema = z.object({
  formatVersion: z.literal(CAPSULE_FORMAT_VERSION),
  encryptionKey: z.base64().length(getBase64Length(SUBKEY_BYTES)),
  macKey: z.base64().length(getBase64Length(SUBKEY_BYTES)),
});
export type CapsuleKey = z.infer<typeof capsuleKeySchema>;

/** users/{uid}/capsuleBodies/{capsuleId} */
export const encryptedBodySchema = z.object({
  formatVersion: z.literal(CAPSULE_FORMAT_VERSION),
  iv: z.base64().length(getBase64Length(AES_BLOCK_BYTES)),
  ciphertext: z.base64().min(1).max(getBase64Length(MAX_CIPHERTEXT_BYTES)),
  mac: z.base64().length(getBase64Length(MAC_BYTES)),
});
export type EncryptedBody = z.infer<typeof encryptedBodySchema>;
