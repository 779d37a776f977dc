import type {EpochMs} from '@sotto/domain/schemas';
import {MINUTE_MS, SECOND_MS} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';
import type {z} from 'zod';

import {forEachDocument} from './forEachDocument';
import {SPEECH_TIMEOUT_SEC} from './runtimeOptions';

/** Longer than a speech function can run, so a job past its deadline has no process left. */
export const JOB_TIMEOUT_MS = SPEECH_TIMEOUT_SEC * SECOND_MS + MINUTE_MS;

export function getJobDeadline(nowMs: EpochMs): Date {
  return new Date(nowMs + JOB_TIMEOUT_MS);
}

/** Visits the documents of the collection group whose `deadline` has passed. */
export function forEachDeadJob<Job>(
  collectionId: string,
  jobSchema: z.ZodType<Job>,
  nowMs: EpochMs,
  closeJob: (job: Job) => Promise<void>,
): Promise<void> {
  return forEachDocument(
    getFirestore()
      .collectionGroup(collectionId)
      .where('deadline', '<', new Date(nowMs)),
    snapshot => closeJob(jobSchema.parse(snapshot.data())),
  );
}
