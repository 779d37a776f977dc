import {getLesson, WEEKS} from '@sotto/content/program';
import {getStatePath} from '@sotto/domain/paths';
import {
  completeProgramDayContract,
  draftProgramSessionContract,
  getDayDate,
  saveReflectionContract,
  startProgramContract,
  streakSchema,
} from '@sotto/domain/practice';
import {
  approveSessionContract,
  deleteSessionContract,
  getScriptPath,
  getSessionPath,
  sessionSchema,
  sessionScriptSchema,
} from '@sotto/domain/sessions';
import {getEpochMs} from '@sotto/domain/time';
import {beforeEach, describe, expect, test} from 'vitest';

import {type AccountOptions, seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {getReference, readDocument} from '../platform/documents';
import {requireEnrollment} from './enrollment';

// The 90 days include the start of daylight saving time.
const START_DATE = '2027-02-01';
const TIMEZONE = 'America/Los_Angeles';
const START_REQUEST = {
  enrollmentId: 'first',
  focus: 'I want to speak up in meetings',
};

const server = await createTestServer();

function goToDay(dayNumber: number) {
  return server.setClock(
    getEpochMs(getDayDate(START_DATE, dayNumber), '21:00', TIMEZONE),
  );
}

async function createEnrolledUser(options?: AccountOptions) {
  const {uid} = await seedAccount({timezone: TIMEZONE, ...options});
  await server.callFunction(uid, startProgramContract, START_REQUEST);
  return uid;
}

function createCompletion(dayNumber: number, practiceDayNumber = dayNumber) {
  return {
    date: getDayDate(START_DATE, practiceDayNumber),
    programDay: {enrollmentId: 'first', dayNumber},
  };
}

function completeDay(
  uid: string,
  dayNumber: number,
  practiceDayNumber?: number,
) {
  return server.callFunction(
    uid,
    completeProgramDayContract,
    createCompletion(dayNumber, practiceDayNumber),
  );
}

async function draftSession(uid: string, dayNumber: number) {
  const {sessionId} = await server.callFunction(
    uid,
    draftProgramSessionContract,
    {dayNumber},
  );
  return sessionId;
}

async function approveSession(uid: string, sessionId: string) {
  const snapshot = await getReference(getScriptPath(uid, sessionId)).get();
  const {script} = sessionScriptSchema.parse(snapshot.data());
  await server.callFunction(uid, approveSessionContract, {
    sessionId,
    script,
    attemptNumber: 1,
  });
}

function readStreak(uid: string) {
  return readDocument(getStatePath(uid, 'streak'), streakSchema);
}

function readSession(uid: string, sessionId: string) {
  return readDocument(getSessionPath(uid, sessionId), sessionSchema);
}

beforeEach(() => goToDay(1));

describe('startProgram', () => {
  test('starts on the local date', async () => {
    const uid = await createEnrolledUser();

    expect((await requireEnrollment(uid)).startDate).toBe(START_DATE);
  });

  test('keeps progress when the call is repeated', async () => {
    const uid = await createEnrolledUser();
    await completeDay(uid, 1);

    await server.callFunction(uid, startProgramContract, START_REQUEST);

    expect((await requireEnrollment(uid)).completedDays).toEqual([1]);
  });

  test.each(['none', 'expired'] as const)('refuses status %s', async status => {
    await expect(createEnrolledUser({status})).rejects.toMatchObject({
      code: 'membership-required',
    });
  });

  test('refuses a focus about self-harm, even when confirmed', async () => {
    const {uid} = await seedAccount();
    const request = {
      ...START_REQUEST,
      focus: 'I want to kill myself',
      isConfirmed: true,
    };

    await expect(
      server.callFunction(uid, startProgramContract, request),
    ).rejects.toMatchObject({
      code: 'content-refused',
      details: {safetyCategory: 'self_harm'},
    });
  });
});

describe('completeProgramDay', () => {
  test('counts a repeated call once', async () => {
    const uid = await createEnrolledUser();

    await completeDay(uid, 1);
    await completeDay(uid, 1);

    expect((await requireEnrollment(uid)).completedDays).toEqual([1]);
    expect(await readStreak(uid)).toMatchObject({current: 1});
  });

  test('refuses a future day, whatever date the device claims', async () => {
    const uid = await createEnrolledUser();

    await expect(completeDay(uid, 10)).rejects.toMatchObject({
      code: 'program-day-locked',
    });
  });

  test('completes a missed day and repairs no streak', async () => {
    const uid = await createEnrolledUser();
    await completeDay(uid, 1);
    await goToDay(3);

    await completeDay(uid, 2, 3);

    expect((await requireEnrollment(uid)).completedDays).toEqual([1, 2]);
    expect(await readStreak(uid)).toMatchObject({current: 1, best: 1});
  });

  test('repairs the streak with a task that was queued on its own date', async () => {
    const uid = await createEnrolledUser();
    await completeDay(uid, 1);
    await goToDay(3);
    await completeDay(uid, 3);

    await completeDay(uid, 2);

    expect(await readStreak(uid)).toMatchObject({current: 3});
  });

  test('credits only the streak for a task of a replaced program', async () => {
    const uid = await createEnrolledUser();
    await server.callFunction(uid, startProgramContract, {
      ...START_REQUEST,
      enrollmentId: 'second',
    });

    await completeDay(uid, 1);

    expect((await requireEnrollment(uid)).completedDays).toEqual([]);
    expect(await readStreak(uid)).toMatchObject({current: 1});
  });

  describe('after the trial has expired', () => {
    let uid: string;

    beforeEach(async () => {
      uid = await createEnrolledUser();
      await goToDay(10);
      await getReference(getStatePath(uid, 'entitlement')).update({
        status: 'expired',
      });
    });

    test('accepts a task that was done during the trial', async () => {
      await completeDay(uid, 6);

      expect((await requireEnrollment(uid)).completedDays).toEqual([6]);
    });

    test('refuses a later task', async () => {
      await expect(completeDay(uid, 10)).rejects.toMatchObject({
        code: 'membership-required',
      });
    });
  });
});

describe('draftProgramSession', () => {
  test('refuses a future week', async () => {
    const uid = await createEnrolledUser();

    await expect(draftSession(uid, 8)).rejects.toMatchObject({
      code: 'program-day-locked',
    });
  });

  test('replaces a deleted session under a new id', async () => {
    const uid = await createEnrolledUser();
    const sessionId = await draftSession(uid, 1);
    await server.callFunction(uid, deleteSessionContract, {sessionId});

    expect(await draftSession(uid, 1)).not.toBe(sessionId);
  });

  test('keeps the voice of the previous week', async () => {
    const uid = await createEnrolledUser();
    await getReference(getSessionPath(uid, await draftSession(uid, 1))).update({
      voiceId: 'rowan',
    });
    await goToDay(8);

    expect(await readSession(uid, await draftSession(uid, 8))).toMatchObject({
      voiceId: 'rowan',
    });
  });
});

test('a member walks all 90 days, and approves 13 sessions at 0 credits', async () => {
  const uid = await createEnrolledUser({status: 'active'});
  const {tasks} = await requireEnrollment(uid);
  const sessionIds = new Set<string>();

  for (const [index, {prompt}] of tasks.entries()) {
    const dayNumber = index + 1;
    await goToDay(dayNumber);
    if (getLesson(dayNumber).taskType === 'listen') {
      const sessionId = await draftSession(uid, dayNumber);
      await approveSession(uid, sessionId);
      sessionIds.add(sessionId);
    }
    if (prompt === null) {
      await completeDay(uid, dayNumber);
    } else {
      await server.callFunction(uid, saveReflectionContract, {
        ...createCompletion(dayNumber),
        id: `day-${dayNumber}`,
        prompt,
        answer: 'An answer.',
        editedAtMs: 1,
      });
    }
  }

  expect((await requireEnrollment(uid)).completedDays).toHaveLength(90);
  expect(await readStreak(uid)).toMatchObject({
    current: 90,
    best: 90,
    lastDate: '2027-05-01',
  });
  expect(
    await Promise.all([...sessionIds].map(id => readSession(uid, id))),
  ).toMatchObject(
    WEEKS.map(({format, lengthMin}) => ({
      ...format,
      lengthMin,
      status: 'rendering',
      creditCost: 0,
    })),
  );
}, 180_000);
