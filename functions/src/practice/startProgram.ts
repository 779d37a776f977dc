import {AppError} from '@sotto/domain/errors';
import {getPrivatePath} from '@sotto/domain/paths';
import type {startProgramContract} from '@sotto/domain/practice';
import type {ParsedRequest} from '@sotto/domain/schemas';
import {getLocalDate, HOUR_MS} from '@sotto/domain/time';

import {requireMembership} from '../billing/requireMembership';
import {consumeRateLimit} from '../platform/consumeRateLimit';
import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/documents';
import {screenText} from '../safety/screenText';
import {readEnrollment, writeEnrollment} from './enrollment';

const RATE_LIMITS = [{maxCount: 30, windowMs: HOUR_MS}];

export async function startProgram(
  {uid, profile, nowMs}: UserContext,
  {
    enrollmentId,
    focus,
    isConfirmed,
  }: ParsedRequest<typeof startProgramContract>,
): Promise<Record<string, never>> {
  await runUserTransaction(uid, async transaction => {
    await requireMembership(uid, transaction);
    await consumeRateLimit(
      transaction,
      getPrivatePath(uid, 'startProgramCalls'),
      RATE_LIMITS,
      nowMs,
    );
  });

  const {verdict, safetyCategory} = await screenText(focus);
  if (verdict === 'refuse' || (verdict === 'confirm' && !isConfirmed)) {
    throw new AppError(
      verdict === 'refuse' ? 'content-refused' : 'confirmation-required',
      `The focus has verdict=${verdict}`,
      {safetyCategory},
    );
  }

  const {composeProgram} = await import('./composeProgram');
  const programText = await composeProgram(focus, verdict);
  await runUserTransaction(uid, async transaction => {
    const previousEnrollment = await readEnrollment(uid, transaction);
    if (previousEnrollment?.enrollmentId !== enrollmentId) {
      writeEnrollment(transaction, uid, {
        ...programText,
        enrollmentId,
        focus,
        startDate: getLocalDate(nowMs, profile.timezone),
        completedDays: [],
        sessionIds: {},
      });
    }
  });
  return {};
}
