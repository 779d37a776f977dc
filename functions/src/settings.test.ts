import {expect, test} from 'vitest';

import {parseSettings} from './settings';

const environment = {
  SMTP_URL: 'smtps://user:password@mail.example:465',
  MAIL_FROM: 'Sotto <hello@sotto.example>',
  CODE_HASH_KEY: 'k'.repeat(32),
  CAPSULE_MASTER_KEYS: `new:${'ab'.repeat(32)}, old:${'cd'.repeat(32)}`,
};

test.each(Object.keys(environment))('a missing %s is named', name => {
  expect(() => parseSettings({...environment, [name]: undefined})).toThrow(
    `Setting ${name} is missing`,
  );
});

test('master keys are decoded in the order given', () => {
  expect(parseSettings(environment).CAPSULE_MASTER_KEYS).toEqual([
    {id: 'new', key: Buffer.alloc(32, 0xab)},
    {id: 'old', key: Buffer.alloc(32, 0xcd)},
  ]);
});

test('a master key shorter than 32 bytes is refused', () => {
  expect(() =>
    parseSettings({...environment, CAPSULE_MASTER_KEYS: 'new:abcd'}),
  ).toThrow('64 hexadecimal digits');
});
