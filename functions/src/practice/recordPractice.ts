import {getStatePath} from '@sotto/domain/paths';
import {
  addCompletedDay,
  addPracticeDate,
  EMPTY_STREAK,
  type ProgramDayKey,
  streakSchema,
} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';
import type {Transaction} from 'firebase-admin/firestore';

import type {UserContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {readEnrollment, writeEnrollment} from './enrollment';

/**
 * Credits `date` to the streak and completes `programDay`. A repeated call changes nothing.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function recordPractice(
  transaction: Transaction,
  {uid, profile, nowMs}: UserContext,
  date: LocalDate,
  programDay: ProgramDayKey | null,
): Promise<void> {
  const streakPath = getStatePath(uid, 'streak');
  const [streak, enrollment] = await Promise.all([
    readDocument(streakPath, streakSchema, transaction),
    programDay && readEnrollment(uid, transaction),
  ]);
  const today = getLocalDate(nowMs, profile.timezone);

  transaction.set(
    getReference(streakPath),
    addPracticeDate(streak ?? EMPTY_STREAK, date, today),
  );
  if (programDay && enrollment) {
    writeEnrollment(
      transaction,
      uid,
      addCompletedDay(enrollment, programDay, date),
    );
  }
}
