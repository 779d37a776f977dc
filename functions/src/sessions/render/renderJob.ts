import {getUserPath} from '@sotto/domain/paths';
import type {Session} from '@sotto/domain/sessions';
import {z} from 'zod';

export const RENDER_JOB_COLLECTION = 'renderJobs';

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

export function isRenderingAttempt(
  session: Session,
  {attemptNumber}: RenderAttempt,
): boolean {
  return (
    session.status === 'rendering' && session.attemptNumber === attemptNumber
  );
}
