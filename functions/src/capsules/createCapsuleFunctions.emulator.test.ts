import {
  deleteCapsuleContract,
  getCapsuleBodyPath,
  getCapsuleKeyContract,
  getCapsulePath,
  openCapsuleContract,
  sealCapsuleContract,
} from '@sotto/domain/capsules';
import {beforeEach, expect, test} from 'vitest';

import {type AccountOptions, seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {
  decryptBody,
  encryptBody,
} from '../../../src/services/capsules/bodyCipher';
import {getReference} from '../platform/documents';

const capsuleId = 'first';

const server = await createTestServer();

async function createWriter(options?: AccountOptions) {
  const {uid} = await seedAccount(options);
  const key = await server.callFunction(uid, getCapsuleKeyContract, {});
  return {
    uid,
    sealCapsule: ({
      title = 'For tomorrow',
      body = 'Hello.',
      deliverOn = '2027-03-11',
    } = {}) =>
      server.callFunction(uid, sealCapsuleContract, {
        capsuleId,
        title,
        deliverOn,
        encryptedBody: encryptBody(body, capsuleId, key),
      }),
    openCapsule: async () =>
      decryptBody(
        await server.callFunction(uid, openCapsuleContract, {capsuleId}),
        capsuleId,
        key,
      ),
    readCapsule: async () =>
      (await getReference(getCapsulePath(uid, capsuleId)).get()).data(),
  };
}

beforeEach(() => server.setClock(Date.parse('2027-03-10T20:00Z')));

test('a capsule does not open before 09:00', async () => {
  const writer = await createWriter();
  await writer.sealCapsule();
  await server.setClock(Date.parse('2027-03-11T08:58Z'));

  await expect(writer.openCapsule()).rejects.toMatchObject({
    code: 'capsule-sealed',
  });
});

test('a due capsule opens before the schedule has run', async () => {
  const writer = await createWriter();
  await writer.sealCapsule();
  await server.setClock(Date.parse('2027-03-11T09:00Z'));

  await writer.openCapsule();

  expect(await writer.readCapsule()).toMatchObject({status: 'opened'});
  expect(await writer.readCapsule()).not.toHaveProperty('dueAt');
});

test('a body of 10,000 emoji opens whole', async () => {
  const writer = await createWriter();
  const body = '🌙'.repeat(10_000);
  await writer.sealCapsule({body});
  await server.setClock(Date.parse('2027-03-11T09:00Z'));

  expect(await writer.openCapsule()).toBe(body);
});

test('a ciphertext too long for 10,000 characters is refused', async () => {
  const writer = await createWriter();

  await expect(
    writer.sealCapsule({body: '🌙'.repeat(10_010)}),
  ).rejects.toMatchObject({code: 'invalid-input'});
});

test('a repeated capsuleId changes nothing', async () => {
  const writer = await createWriter();
  const capsule = await writer.sealCapsule({deliverOn: '2030-01-01'});

  expect(await writer.sealCapsule({title: 'Sooner'})).toEqual(capsule);
});

test.each([
  ['UTC', '2027-03-10'],
  ['UTC', '2037-03-11'],
  ['Asia/Tokyo', '2027-03-11'],
])('in %s the date %s is out of range', async (timezone, deliverOn) => {
  const writer = await createWriter({timezone});

  await expect(writer.sealCapsule({deliverOn})).rejects.toMatchObject({
    code: 'date-out-of-range',
  });
});

test('an expired member can seal', async () => {
  const writer = await createWriter({status: 'expired'});

  expect(await writer.sealCapsule()).toMatchObject({status: 'sealed'});
});

test('limited mode cannot seal', async () => {
  const writer = await createWriter({status: 'none'});

  await expect(writer.sealCapsule()).rejects.toMatchObject({
    code: 'membership-required',
  });
});

test('another account cannot open the capsule', async () => {
  await (await createWriter()).sealCapsule();
  const otherWriter = await createWriter();
  await server.setClock(Date.parse('2027-03-11T09:00Z'));

  await expect(otherWriter.openCapsule()).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('deleteCapsule removes the capsule and its body', async () => {
  const writer = await createWriter();
  await writer.sealCapsule();

  await server.callFunction(writer.uid, deleteCapsuleContract, {capsuleId});

  const body = await getReference(
    getCapsuleBodyPath(writer.uid, capsuleId),
  ).get();
  expect(body.exists).toBe(false);
  expect(await writer.readCapsule()).toBeUndefined();
});
