import type {startProgramContract} from '@sotto/domain/practice';
import type {ParsedRequest} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';

import {requireMembership} from '../billing/requireMembership';
import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/documents';
import {consumeUserRateLimit} from '../platform/userRateLimits';
import {screenText} from '../safety/screenText';
import {assertContentAllowed} from '../sessions/assertContentAllowed';
import {readEnrollment, writeEnrollment} from './enrollment';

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
    await consumeUserRateLimit(transaction, {uid, nowMs}, 'program');
  });

  const safety = await screenText(focus);
  assertContentAllowed(safety, isConfirmed);
  const {composeProgram} = await import('./composeProgram');
  const programText = await composeProgram(focus, safety.verdict);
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
