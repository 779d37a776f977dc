import {
  type draftProgramSessionContract,
  type Enrollment,
  getWeekNumber,
} from '@sotto/domain/practice';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import {
  getSessionPath,
  type Session,
  sessionSchema,
} from '@sotto/domain/sessions';
import {getLocalDate} from '@sotto/domain/time';
import {DEFAULT_VOICE_ID, stockVoiceIdSchema} from '@sotto/domain/voices';

import {calculateHash} from '../platform/calculateHash';
import type {UserContext} from '../platform/context';
import {readDocument} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {createDraft} from '../sessions/createDraft';
import {assertDayOpen, requireEnrollment, writeEnrollment} from './enrollment';

type Contract = typeof draftProgramSessionContract;

/** Null when the week's session was never drafted, or was deleted. */
async function readWeekSession(
  uid: string,
  {sessionIds}: Enrollment,
  weekNumber: number,
): Promise<Session | null> {
  const sessionId = sessionIds[weekNumber];
  return sessionId === undefined
    ? null
    : readDocument(getSessionPath(uid, sessionId), sessionSchema);
}

/** Concurrent calls get the same id, and the replacement of a deleted session gets a new one. */
function deriveSessionId(
  {enrollmentId, sessionIds}: Enrollment,
  weekNumber: number,
): string {
  return calculateHash(
    [enrollmentId, weekNumber, sessionIds[weekNumber]].join('/'),
  );
}

async function createWeekDraft(
  context: UserContext,
  enrollment: Enrollment,
  dayNumber: number,
): Promise<string> {
  const {getWeek} = await import('@sotto/content/program');
  const {title, ...settings} = getWeek(dayNumber);
  const weekNumber = getWeekNumber(dayNumber);
  const sessionId = deriveSessionId(enrollment, weekNumber);
  const previousSession = await readWeekSession(
    context.uid,
    enrollment,
    weekNumber - 1,
  );
  await createDraft(context, {
    ...settings,
    sessionId,
    source: 'program',
    title: `Week ${weekNumber}: ${title}`,
    intention: enrollment.focus,
    // The previous week's voice carries over, except a clone, which only subliminals can use.
    voiceId: stockVoiceIdSchema
      .catch(DEFAULT_VOICE_ID)
      .parse(previousSession?.voiceId),
  });
  return sessionId;
}

export async function draftProgramSession(
  context: UserContext,
  {dayNumber}: ParsedRequest<Contract>,
): Promise<CallableResponse<Contract>> {
  const {uid, profile, nowMs} = context;
  const enrollment = await requireEnrollment(uid);
  assertDayOpen(enrollment, dayNumber, getLocalDate(nowMs, profile.timezone));

  const weekNumber = getWeekNumber(dayNumber);
  const session = await readWeekSession(uid, enrollment, weekNumber);
  if (session !== null) {
    return {sessionId: session.id, isDraft: session.status === 'draft'};
  }

  const sessionId = await createWeekDraft(context, enrollment, dayNumber);
  await runUserTransaction(uid, async transaction => {
    const latestEnrollment = await requireEnrollment(uid, transaction);
    if (latestEnrollment.enrollmentId === enrollment.enrollmentId) {
      writeEnrollment(transaction, uid, {
        ...latestEnrollment,
        sessionIds: {...latestEnrollment.sessionIds, [weekNumber]: sessionId},
      });
    }
  });
  return {sessionId, isDraft: true};
}
