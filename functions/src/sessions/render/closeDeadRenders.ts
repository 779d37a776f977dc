import {getFirestore} from 'firebase-admin/firestore';

import type {ServerContext} from '../../platform/context';
import {readQuery} from '../../platform/documents';
import {closeRenderJob} from './closeRenderJob';
import {RENDER_JOB_COLLECTION, renderAttemptSchema} from './renderJob';

/** The next run takes the jobs beyond this. */
const MAX_JOB_COUNT = 200;

/** Fails and refunds each attempt whose function died or never started. */
export async function closeDeadRenders(context: ServerContext): Promise<void> {
  const attempts = await readQuery(
    getFirestore()
      .collectionGroup(RENDER_JOB_COLLECTION)
      .where('deadline', '<', new Date(context.nowMs))
      .limit(MAX_JOB_COUNT),
    renderAttemptSchema,
  );
  await Promise.all(attempts.map(attempt => closeRenderJob(context, attempt)));
}
