import {
  type draftProgramSessionContract,
  type Enrollment,
  getWeekNumber,
} from '@sotto/domain/practice';
import type {ParsedRequest} from '@sotto/domain/schemas';
import {
  getSessionPath,
  type Session,
  sessionSchema,
} from '@sotto/domain/sessions';
import {getLocalDate} from '@sotto/domain/time';
import {DEFAULT_VOICE_ID, stockVoiceIdSchema} from '@sotto/domain/voices';

import type {UserContext} from '../platform/context';
import {readDocument, runUserTransaction} from '../platform/documents';
import {createDraft} from '../sessions/createDraft';
import {assertDayOpen, requireEnrollment, writeEnrollment} from './enrollment';

type DraftRequest = ParsedRequest<typeof draftProgramSessionContract>;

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

async function createWeekDraft(
  context: UserContext,
  enrollment: Enrollment,
  {dayNumber, draftId}: DraftRequest,
): Promise<void> {
  const {getWeek} = await import('@sotto/content/program');
  const {title, ...settings} = getWeek(dayNumber);
  const weekNumber = getWeekNumber(dayNumber);
  const previousSession = await readWeekSession(
    context.uid,
    enrollment,
    weekNumber - 1,
  );
  await createDraft(context, {
    ...settings,
    sessionId: draftId,
    source: 'program',
    title: `Week ${weekNumber}: ${title}`,
    intention: enrollment.focus,
    // The previous week's voice carries over, except a clone, which only subliminals can use.
    voiceId: stockVoiceIdSchema
      .catch(DEFAULT_VOICE_ID)
      .parse(previousSession?.voiceId),
  });
}

export async function draftProgramSession(
  context: UserContext,
  request: DraftRequest,
): Promise<{sessionId: string}> {
  const {uid, profile, nowMs} = context;
  const {dayNumber, draftId} = request;
  const enrollment = await requireEnrollment(uid);
  assertDayOpen(enrollment, dayNumber, getLocalDate(nowMs, profile.timezone));

  const weekNumber = getWeekNumber(dayNumber);
  const existingSession = await readWeekSession(uid, enrollment, weekNumber);
  if (existingSession !== null) {
    return {sessionId: existingSession.id};
  }

  await createWeekDraft(context, enrollment, request);
  await runUserTransaction(uid, async transaction => {
    const latestEnrollment = await requireEnrollment(uid, transaction);
    if (latestEnrollment.enrollmentId === enrollment.enrollmentId) {
      writeEnrollment(transaction, uid, {
        ...latestEnrollment,
        sessionIds: {...latestEnrollment.sessionIds, [weekNumber]: draftId},
      });
    }
  });
  return {sessionId: draftId};
}
