import {randomUUID} from 'node:crypto';

import {getStatePath, getUserPath} from '@sotto/domain/paths';
import {
  addPracticeDate,
  EMPTY_STREAK,
  type Enrollment,
  getDayDate,
  getReflectionsPath,
} from '@sotto/domain/practice';
import {profileSchema} from '@sotto/domain/profile';
import {addDays, getEpochMs, getLocalDate} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';

import {getReference} from '../../functions/src/platform/documents';
import {composeProgram} from '../../functions/src/practice/composeProgram';
import {getDevNow} from '../functions/createDevServices';

const MEMBER_DAY_NUMBER = 13;

/** A row with `eveningPrompt` is an evening reflection. Any other answers its reflect day. */
const SAMPLE_ANSWERS = [
  {
    dayNumber: 2,
    answer:
      'On Monday I had the answer and sat on it until someone else said it. I was annoyed all the way home. Most days I rehearse a sentence three times and then let the moment go.',
  },
  {
    dayNumber: 6,
    eveningPrompt: 'Which small thing went right?',
    answer:
      'Ten past ten, by the whiteboard, with cold hands. I asked one question and the meeting carried on as if it were normal.',
  },
  {
    dayNumber: 9,
    answer:
      'Someone says “any thoughts?” and I look down at my notes. It is the looking down that decides it.',
  },
  {
    dayNumber: 11,
    eveningPrompt: 'When did you feel most like yourself today?',
    answer:
      'Lunch outside, with nobody to impress. I talked for ten minutes without checking how it was going.',
  },
  {
    dayNumber: 12,
    eveningPrompt: 'When were you a little braver than usual?',
    answer:
      'I said the deadline was too tight, and gave one reason. My voice shook a little. Two people agreed.',
  },
];

export interface ProgramSeed {
  /** Today's day number. */
  dayNumber: number;
  /** Every other earlier day is completed on its own date. */
  missedDays?: number[];
}

/** Enrolls the account with its profile's focus, and writes the streak that the completed days give. */
async function seedProgram(
  uid: string,
  {dayNumber, missedDays = []}: ProgramSeed,
): Promise<Enrollment> {
  const profileSnapshot = await getReference(getUserPath(uid)).get();
  const {focus, timezone} = profileSchema.parse(profileSnapshot.data());
  const startDate = addDays(
    getLocalDate(await getDevNow(), timezone),
    1 - dayNumber,
  );
  const completedDays = Array.from(
    {length: dayNumber - 1},
    (_, index) => index + 1,
  ).filter(day => !missedDays.includes(day));
  const enrollment = {
    ...(await composeProgram(focus, 'allow')),
    enrollmentId: randomUUID(),
    focus,
    startDate,
    completedDays,
    sessionIds: {},
  };
  const streak = completedDays
    .map(day => getDayDate(startDate, day))
    .reduce(
      (previous, date) => addPracticeDate(previous, date, date),
      EMPTY_STREAK,
    );
  await getReference(getStatePath(uid, 'program')).set(enrollment);
  await getReference(getStatePath(uid, 'streak')).set(streak);
  return enrollment;
}

export async function seedPracticeHistory(
  uid: string,
  seed: ProgramSeed = {dayNumber: MEMBER_DAY_NUMBER},
): Promise<void> {
  const {enrollmentId, startDate, tasks, completedDays} = await seedProgram(
    uid,
    seed,
  );
  const answers = [...SAMPLE_ANSWERS].filter(({dayNumber}) =>
    completedDays.includes(dayNumber),
  );
  for (const {dayNumber, eveningPrompt, answer} of answers) {
    const date = getDayDate(startDate, dayNumber);
    const reflection = {
      date,
      prompt: eveningPrompt ?? tasks[dayNumber - 1].prompt,
      answer,
      programDay: eveningPrompt ? null : {enrollmentId, dayNumber},
      editedAtMs: getEpochMs(date, '21:00', 'UTC'),
    };
    await getFirestore().collection(getReflectionsPath(uid)).add(reflection);
  }
}
