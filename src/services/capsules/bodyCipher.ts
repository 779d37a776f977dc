import {
  AES_BLOCK_BYTES,
  CAPSULE_FORMAT_VERSION,
  type CapsuleKey,
  type EncryptedBody,
} from '@sotto/domain/capsules';
import {AppError} from '@sotto/domain/errors';
import {
  AES,
  Base64,
  CBC,
  HmacSHA256,
  Pkcs7,
  Utf16BE,
  WordArray,
} from 'crypto-es';

const CIPHER_OPTIONS = {mode: CBC, padding: Pkcs7};

/** Covers `capsuleId`, so the body of one capsule is invalid in another. */
function calculateMac(
  {formatVersion, iv, ciphertext}: Omit<EncryptedBody, 'mac'>,
  capsuleId: string,
  key: CapsuleKey,
): string {
  const message = [formatVersion, capsuleId, iv, ciphertext].join('.');
  return HmacSHA256(message, Base64.parse(key.macKey)).toString(Base64);
}

/**
 * AES-256-CBC, then HMAC-SHA-256 (encrypt-then-MAC).
 * The text is encoded as UTF-16, which unlike UTF-8 can hold an unpaired surrogate.
 */
export function encryptBody(
  body: string,
  capsuleId: string,
  key: CapsuleKey,
): EncryptedBody {
  const iv = WordArray.random(AES_BLOCK_BYTES);
  const ciphertext = AES.encrypt(
    Utf16BE.parse(body),
    Base64.parse(key.encryptionKey),
    {...CIPHER_OPTIONS, iv},
  ).toString();
  const fields = {
    formatVersion: CAPSULE_FORMAT_VERSION,
    iv: iv.toString(Base64),
    ciphertext,
  } as const;
  return {...fields, mac: calculateMac(fields, capsuleId, key)};
}

export function decryptBody(
  encryptedBody: EncryptedBody,
  capsuleId: string,
  key: CapsuleKey,
): string {
  const {iv, ciphertext, mac} = encryptedBody;
  if (mac !== calculateMac(encryptedBody, capsuleId, key)) {
    throw new AppError(
      'capsule-corrupt',
      `The MAC of capsuleId=${capsuleId} does not match`,
    );
  }
  return AES.decrypt(ciphertext, Base64.parse(key.encryptionKey), {
    ...CIPHER_OPTIONS,
    iv: Base64.parse(iv),
  }).toString(Utf16BE);
}
