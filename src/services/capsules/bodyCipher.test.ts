import fc from 'fast-check';

import {TEST_CAPSULE_KEY as KEY} from '../../../dev/testing/app/capsuleFixtures';
import {decryptBody, encryptBody} from './bodyCipher';

// Produced with node:crypto. Stored capsules depend on this format for ten years.
const VERSION_1_BODY = {
  formatVersion: 1,
  iv: 'AwMDAwMDAwMDAwMDAwMDAw==',
  ciphertext: 'vKX2gkoNuBTvnNgb4uY9YdGfEDQ0/pjxBQp0ZLLXrPQ=',
  mac: 'YkNfAYODCflGTqZcZ+eeI0r7UtRfqswNxPa2FibRiAE=',
} as const;
const OTHER_BODY = encryptBody('Another text', 'first', KEY);

test('a version 1 body decrypts', () => {
  expect(decryptBody(VERSION_1_BODY, 'first', KEY)).toBe('Dear me 🌙');
});

test('any sequence of UTF-16 code units survives a round trip', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(0xffff), {minLength: 1, size: 'medium'}),
      codeUnits => {
        const body = String.fromCharCode(...codeUnits);
        expect(decryptBody(encryptBody(body, 'first', KEY), 'first', KEY)).toBe(
          body,
        );
      },
    ),
    {seed: 9, numRuns: 100},
  );
});

test('equal texts give different ciphertexts', () => {
  expect(encryptBody('Another text', 'first', KEY).ciphertext).not.toBe(
    OTHER_BODY.ciphertext,
  );
});

test.each(['iv', 'ciphertext', 'mac'] as const)(
  'a changed %s fails the integrity check',
  field => {
    const changedBody = {...VERSION_1_BODY, [field]: OTHER_BODY[field]};

    expect(() => decryptBody(changedBody, 'first', KEY)).toThrow(
      expect.objectContaining({code: 'capsule-corrupt'}),
    );
  },
);

test('the body of another capsule fails the integrity check', () => {
  expect(() => decryptBody(VERSION_1_BODY, 'second', KEY)).toThrow(
    expect.objectContaining({code: 'capsule-corrupt'}),
  );
});
