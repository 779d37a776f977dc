import {getUserPath} from '@sotto/domain/paths';
import type {EpochMs} from '@sotto/domain/schemas';
import type {Session} from '@sotto/domain/sessions';
import {MINUTE_MS, SECOND_MS} from '@sotto/domain/time';
import {z} from 'zod';

import {SPEECH_TIMEOUT_SEC} from '../../platform/runtimeOptions';

export const RENDER_JOB_COLLECTION = 'renderJobs';

/** Longer than the function can run, so a job past its deadline has no process left. */
export const RENDER_TIMEOUT_MS = SPEECH_TIMEOUT_SEC * SECOND_MS + MINUTE_MS;

export const renderAttemptSchema = z.object({
  uid: z.string(),
  sessionId: z.string(),
  attemptNumber: z.number().int(),
});
export type RenderAttempt = z.infer<typeof renderAttemptSchema>;

/** The job, the debit and the refund all derive their ids from this, so each exists at most once. */
export function getAttemptId({
  sessionId,
  attemptNumber,
}: RenderAttempt): string {
  return `${sessionId}_${attemptNumber}`;
}

/** The job holds the attempt's fields, `isClaimed` and `deadline`, from approval until the attempt ends. */
export function getRenderJobPath(attempt: RenderAttempt): string {
  return getUserPath(attempt.uid, RENDER_JOB_COLLECTION, getAttemptId(attempt));
}

export function getRenderDeadline(nowMs: EpochMs): Date {
  return new Date(nowMs + RENDER_TIMEOUT_MS);
}

export function isRenderingAttempt(
  session: Session,
  {attemptNumber}: RenderAttempt,
): boolean {
  return (
    session.status === 'rendering' && session.attemptNumber === attemptNumber
  );
}
