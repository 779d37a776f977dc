import {randomUUID} from 'node:crypto';

import {splitIntoBatches} from '@sotto/domain/lists';
import {getUserPath} from '@sotto/domain/paths';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {ServerContext, UserContext} from '../platform/context';
import {getReference} from '../platform/documents';
import {forEachDeadJob, getJobDeadline} from '../platform/jobDeadline';
import {deleteSession} from './deleteSession';

export const SESSION_DELETION_JOB_COLLECTION = 'sessionDeletionJobs';

const MAX_CONCURRENT_DELETION_COUNT = 20;

export const sessionDeletionJobSchema = z.object({
  uid: z.string(),
  jobId: z.string(),
  sessionIds: z.array(z.string()),
});
type SessionDeletionJob = z.infer<typeof sessionDeletionJobSchema>;

export function getSessionDeletionJobPath(uid: string, jobId: string): string {
  return getUserPath(uid, SESSION_DELETION_JOB_COLLECTION, jobId);
}

/** The job's trigger deletes the sessions, because that takes longer the more there are. */
export function queueSessionDeletions(
  transaction: Transaction,
  {uid, nowMs}: UserContext,
  sessionIds: string[],
): void {
  const jobId = randomUUID();
  transaction.create(getReference(getSessionDeletionJobPath(uid, jobId)), {
    uid,
    jobId,
    sessionIds,
    deadline: getJobDeadline(nowMs),
  });
}

/** Idempotent. The job is deleted last, so the schedule repeats an interrupted run. */
export async function runSessionDeletionJob(
  context: ServerContext,
  {uid, jobId, sessionIds}: SessionDeletionJob,
): Promise<void> {
  for (const batch of splitIntoBatches(
    sessionIds,
    MAX_CONCURRENT_DELETION_COUNT,
  )) {
    await Promise.all(
      batch.map(sessionId => deleteSession({...context, uid}, {sessionId})),
    );
  }
  await getReference(getSessionDeletionJobPath(uid, jobId)).delete();
}

export function finishSessionDeletions(context: ServerContext): Promise<void> {
  return forEachDeadJob(
    SESSION_DELETION_JOB_COLLECTION,
    sessionDeletionJobSchema,
    context.nowMs,
    job => runSessionDeletionJob(context, job),
  );
}
