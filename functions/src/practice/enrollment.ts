import {AppError} from '@sotto/domain/errors';
import {getStatePath} from '@sotto/domain/paths';
import {
  type Enrollment,
  enrollmentSchema,
  getDayStatus,
} from '@sotto/domain/practice';
import type {LocalDate} from '@sotto/domain/schemas';
import type {Transaction} from 'firebase-admin/firestore';

import {getReference, readDocument} from '../platform/documents';

export function readEnrollment(
  uid: string,
  transaction?: Transaction,
): Promise<Enrollment | null> {
  return readDocument(
    getStatePath(uid, 'program'),
    enrollmentSchema,
    transaction,
  );
}

export async function requireEnrollment(
  uid: string,
  transaction?: Transaction,
): Promise<Enrollment> {
  const enrollment = await readEnrollment(uid, transaction);
  if (enrollment === null) {
    throw new AppError('program-not-started', `uid=${uid} has no enrollment`);
  }
  return enrollment;
}

export function writeEnrollment(
  transaction: Transaction,
  uid: string,
  enrollment: Enrollment,
): void {
  transaction.set(getReference(getStatePath(uid, 'program')), enrollment);
}

export function assertDayOpen(
  enrollment: Enrollment,
  dayNumber: number,
  date: LocalDate,
): void {
  if (getDayStatus(enrollment, dayNumber, date) === 'future') {
    throw new AppError(
      'program-day-locked',
      `dayNumber=${dayNumber} opens after date=${date}`,
    );
  }
}
