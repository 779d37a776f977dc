import type {startProgramContract} from '@sotto/domain/practice';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';

import {authorizeMemberCall} from '../billing/authorizeMemberCall';
import type {UserContext} from '../platform/context';
import {runUserTransaction} from '../platform/transactions';
import {screenText} from '../safety/screenText';
import {assertContentAllowed} from '../sessions/assertContentAllowed';
import {readEnrollment, writeEnrollment} from './enrollment';

export async function startProgram(
  context: UserContext,
  {
    enrollmentId,
    focus,
    isConfirmed,
  }: ParsedRequest<typeof startProgramContract>,
): Promise<CallableResponse<typeof startProgramContract>> {
  const {uid, profile, nowMs} = context;
  await runUserTransaction(uid, transaction =>
    authorizeMemberCall(transaction, context, 'program'),
  );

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
