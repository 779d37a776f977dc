import {DAY_MS} from '@sotto/domain/time';
import {MAX_RECORDING_BYTE_COUNT} from '@sotto/domain/voiceClone';
import {expect, test} from 'vitest';

import {type AccountOptions, seedAccount} from '../../../dev/seed/seedAccount';
import {
  createTestClone,
  NO_CLONE_DATA,
  TEST_RECORDINGS,
} from '../../../dev/testing/server/createTestClone';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {firestoreFileStore} from '../files/firestoreFileStore';

const server = await createTestServer();

async function createClone(options?: AccountOptions) {
  return createTestClone(server, (await seedAccount(options)).uid);
}

async function createCloneAtLimit() {
  const clone = await createClone();
  for (const submissionId of ['s1', 's2', 's3', 's4', 's5']) {
    await clone.submitRecordings(submissionId);
  }
  return clone;
}

/** `interrupt` runs just before the last sample is saved. */
async function createInterruptedClone(interrupt: () => Promise<unknown>) {
  const interruptedServer = await createTestServer({
    fileStore: {
      ...firestoreFileStore,
      async saveFile(ownerPath, bytes) {
        if (bytes.equals(TEST_RECORDINGS[2])) {
          await interrupt();
        }
        return firestoreFileStore.saveFile(ownerPath, bytes);
      },
    },
  });
  return createTestClone(interruptedServer, (await seedAccount()).uid);
}

test('a submission is pending and has a job', async () => {
  const clone = await createClone();

  await clone.submitRecordings();

  expect(await clone.readData()).toMatchObject({
    state: {cloneStatus: 'pending'},
    jobIds: ['first'],
  });
});

test.each(['none', 'expired'] as const)(
  'an account with status=%s is refused',
  async status => {
    const clone = await createClone({status});

    await expect(clone.submitRecordings()).rejects.toMatchObject({
      code: 'membership-required',
    });
    expect(await clone.readData()).toEqual(NO_CLONE_DATA);
  },
);

test('a recording one byte over the limit is named, and nothing is stored', async () => {
  const clone = await createClone();
  const recordings = [0, 1, 0].map(extraByteCount =>
    Buffer.alloc(MAX_RECORDING_BYTE_COUNT + extraByteCount),
  );

  await expect(
    clone.submitRecordings('first', recordings),
  ).rejects.toMatchObject({
    code: 'recording-too-large',
    details: {lineIndex: 1},
  });
  expect(await clone.readData()).toEqual(NO_CLONE_DATA);
});

test('a submission with two recordings is refused', async () => {
  const clone = await createClone();

  await expect(
    clone.submitRecordings('first', TEST_RECORDINGS.slice(1)),
  ).rejects.toMatchObject({code: 'invalid-input'});
});

test('repeating a finished submission changes nothing', async () => {
  const clone = await createClone();
  await clone.enroll();
  const expectedData = await clone.readData();

  await clone.submitRecordings();

  expect(await clone.readData()).toEqual(expectedData);
});

test('a repeated submission does not count toward the limit', async () => {
  const clone = await createCloneAtLimit();

  await expect(clone.submitRecordings('s5')).resolves.toEqual({});
});

test('the sixth submission in a day is refused, also after a deletion', async () => {
  const clone = await createCloneAtLimit();
  await clone.deleteClone();

  await expect(clone.submitRecordings('s6')).rejects.toMatchObject({
    code: 'rate-limited',
  });
});

test('the limit ends after a day', async () => {
  const clone = await createCloneAtLimit();

  await server.advanceClock(DAY_MS);

  await expect(clone.submitRecordings('s6')).resolves.toEqual({});
});

test('a failure to save a sample fails the submission and purges the others', async () => {
  const clone = await createInterruptedClone(() =>
    Promise.reject(new Error('The file store is unavailable')),
  );

  await expect(clone.submitRecordings()).rejects.toMatchObject({
    code: 'internal',
  });

  expect(await clone.readData()).toMatchObject({
    state: {cloneStatus: 'failed'},
    submissionIds: [],
  });
});

test('a deletion while the samples are being saved leaves nothing', async () => {
  const clone = await createInterruptedClone((): Promise<unknown> =>
    clone.deleteClone(),
  );

  await clone.submitRecordings();

  expect(await clone.readData()).toEqual(NO_CLONE_DATA);
});
