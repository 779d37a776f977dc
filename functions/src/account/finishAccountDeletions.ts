import {getAccountDeletionPath} from '@sotto/domain/paths';
import {timestampSchema} from '@sotto/domain/schemas';
import {HOUR_MS} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';

import type {ServerContext} from '../platform/context';
import {getReference, readQuery} from '../platform/documents';
import {eraseAccount} from './eraseAccount';

/** Outlasts an ID token, which is valid for one hour, and any function still running. */
const RECORD_RETENTION_MS = 2 * HOUR_MS;

const deletionRecordSchema = z.object({
  id: z.string(),
  requestedAt: timestampSchema,
});

/** Erases each recorded account again, which covers an interrupted deletion and a file that a render stored late. */
export async function finishAccountDeletions({
  nowMs,
}: ServerContext): Promise<void> {
  const records = await readQuery(
    getFirestore().collection('accountDeletions'),
    deletionRecordSchema,
  );
  for (const {id: uid, requestedAt} of records) {
    try {
      await eraseAccount(uid);
      if (nowMs - requestedAt >= RECORD_RETENTION_MS) {
        await getReference(getAccountDeletionPath(uid)).delete();
      }
    } catch (error) {
      logger.error(
        `The deletion of uid=${uid} is left for the next run`,
        error,
      );
    }
  }
}
