import {AppError} from '@sotto/domain/errors';
import {
  clampPracticeDate,
  type completeProgramDayContract,
  type TaskCompletion,
} from '@sotto/domain/practice';
import type {CallableResponse} from '@sotto/domain/schemas';

import {readEntitlement} from '../billing/readEntitlement';
import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/transactions';
import {assertDayOpen, requireEnrollment} from './enrollment';
import {hadProgramAccess} from './hadProgramAccess';
import {recordPractice} from './recordPractice';

export async function completeProgramDay(
  context: UserContext,
  {date: deviceDate, programDay}: TaskCompletion,
): Promise<CallableResponse<typeof completeProgramDayContract>> {
  const {uid, profile, nowMs} = context;
  const date = clampPracticeDate(deviceDate, nowMs, profile.timezone);
  await runUserTransaction(uid, async transaction => {
    const entitlement = await readEntitlement(uid, transaction);
    if (!hadProgramAccess(entitlement, date, profile.timezone)) {
      throw new AppError(
        'membership-required',
        `uid=${uid} had no member access on date=${date}`,
      );
    }
    const enrollment = await requireEnrollment(uid, transaction);
    // A task that was queued before a restart belongs to no current day, but counts toward the streak.
    if (enrollment.enrollmentId === programDay.enrollmentId) {
      assertDayOpen(enrollment, programDay.dayNumber, date);
    }
    await recordPractice(transaction, context, date, programDay);
  });
  return {};
}
