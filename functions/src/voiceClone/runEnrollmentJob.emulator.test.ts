import {deleteAccountContract} from '@sotto/domain/account';
import {MINUTE_MS} from '@sotto/domain/time';
import {describe, expect, test, vi} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {
  createTestClone,
  NO_CLONE_DATA,
  READY_RESULT,
  TEST_RECORDINGS,
} from '../../../dev/testing/server/createTestClone';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {FAKE_RENDER_RESULT} from '../../../dev/testing/server/sessionTestSupport';
import {eraseAccount} from '../account/eraseAccount';
import {JOB_TIMEOUT_MS} from '../platform/jobDeadline';
import type {EnrollmentResult} from '../speech/SpeechSynthesizer';
import {closeDeadSubmissions} from './closeSubmission';

const CLIPPED_RESULT: EnrollmentResult = {
  status: 'failed',
  failure: 'clipped',
  promptIndex: 2,
};

const INTERRUPTED_DATA = {
  ...NO_CLONE_DATA,
  state: {
    cloneStatus: 'failed',
    latestSubmission: {isPending: false, failure: {reason: 'interrupted'}},
  },
};

const server = await createTestServer();

async function createClone() {
  return createTestClone(server, (await seedAccount()).uid);
}

test('the synthesizer receives the recordings in order', async () => {
  const clone = await createClone();
  const enrollVoice = vi.fn(async () => READY_RESULT);

  await clone.enroll('first', enrollVoice);

  expect(enrollVoice).toHaveBeenCalledWith(TEST_RECORDINGS);
});

test('an enrollment stores the profile and sets ready', async () => {
  const clone = await createClone();

  await clone.enroll();

  expect(await clone.readData()).toMatchObject({
    state: {cloneStatus: 'ready', latestSubmission: {isPending: false}},
    profile: {serializedProfile: READY_RESULT.serializedProfile},
    jobIds: [],
  });
});

test('a ready clone has a preview', async () => {
  const clone = await createClone();

  await clone.enroll();

  const {state} = await clone.readData();
  expect(
    await server.services.fileStore.readFile(
      String(state?.enrollment?.previewPath),
    ),
  ).toEqual(FAKE_RENDER_RESULT.audio);
});

test('a refused recording is named, and the samples are purged', async () => {
  const clone = await createClone();

  await clone.enroll('first', async () => CLIPPED_RESULT);

  expect(await clone.readData()).toMatchObject({
    ...NO_CLONE_DATA,
    state: {
      cloneStatus: 'failed',
      latestSubmission: {failure: {reason: 'clipped', promptIndex: 2}},
    },
  });
});

test('a fault of the synthesizer fails the submission', async () => {
  const clone = await createClone();

  await clone.enroll('first', () =>
    Promise.reject(new Error('The worker exited')),
  );

  expect(await clone.readData()).toMatchObject(INTERRUPTED_DATA);
});

test('a trigger that is delivered twice enrolls once', async () => {
  const clone = await createClone();
  const enrollAgain = vi.fn(async () => CLIPPED_RESULT);

  await clone.enroll('first', async () => {
    await clone.runJob('first', enrollAgain);
    return READY_RESULT;
  });

  expect(enrollAgain).not.toHaveBeenCalled();
  expect((await clone.readData()).state?.cloneStatus).toBe('ready');
});

test('the schedule fails a job that passed its deadline', async () => {
  const clone = await createClone();
  await clone.submitRecordings();

  await server.advanceClock(JOB_TIMEOUT_MS + MINUTE_MS);
  await server.runSchedules();

  expect(await clone.readData()).toMatchObject(INTERRUPTED_DATA);
});

test('the schedule leaves a job within its deadline pending', async () => {
  const clone = await createClone();
  await clone.submitRecordings();

  await closeDeadSubmissions(await server.createContext());

  expect((await clone.readData()).state?.cloneStatus).toBe('pending');
});

test('a deletion during enrollment leaves nothing', async () => {
  const clone = await createClone();

  await clone.enroll('first', async () => {
    await clone.deleteClone();
    return READY_RESULT;
  });

  expect(await clone.readData()).toEqual(NO_CLONE_DATA);
});

test('an account deletion during enrollment leaves nothing', async () => {
  const clone = await createClone();

  await clone.enroll('first', async () => {
    await server.callFunction(clone.uid, deleteAccountContract, {});
    await eraseAccount(clone.uid);
    return READY_RESULT;
  });

  expect(await clone.readData()).toEqual(NO_CLONE_DATA);
});

test('a job that finishes after a newer submission arrived is discarded', async () => {
  const clone = await createClone();

  await clone.enroll('first', async () => {
    await clone.submitRecordings('second');
    return READY_RESULT;
  });

  expect(await clone.readData()).toMatchObject({
    state: {cloneStatus: 'pending'},
    profile: null,
    submissionIds: ['second'],
  });
});

describe('a resubmission', () => {
  test('leaves the working clone ready while it is pending', async () => {
    const clone = await createClone();
    await clone.enroll();

    await clone.submitRecordings('second');

    expect((await clone.readData()).state).toMatchObject({
      cloneStatus: 'ready',
      latestSubmission: {isPending: true},
    });
  });

  test('keeps the working clone when it fails', async () => {
    const clone = await createClone();
    await clone.enroll();
    const {state, profile} = await clone.readData();

    await clone.enroll('second', async () => CLIPPED_RESULT);

    expect(await clone.readData()).toMatchObject({
      state: {
        cloneStatus: 'ready',
        enrollment: state?.enrollment,
        latestSubmission: {failure: {reason: 'clipped'}},
      },
      profile,
      submissionIds: ['first'],
    });
  });

  test('replaces the profile and the samples when it succeeds', async () => {
    const clone = await createClone();
    await clone.enroll();

    await clone.enroll('second', async () => ({
      status: 'ready',
      serializedProfile: 'second profile',
    }));

    expect(await clone.readData()).toMatchObject({
      profile: {serializedProfile: 'second profile'},
      submissionIds: ['second'],
    });
  });
});
