import {timestampSchema} from '@sotto/domain/schemas';
import {HOUR_MS} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';

import type {ServerContext} from '../platform/context';
import {forEachDocument} from '../platform/forEachDocument';
import {eraseAccount} from './eraseAccount';

/** Outlasts an ID token, which is valid for one hour, and any function still running. */
const RECORD_RETENTION_MS = 2 * HOUR_MS;

/** Erases each recorded account again, which covers an interrupted deletion and a file that a render stored late. */
export function finishAccountDeletions({nowMs}: ServerContext): Promise<void> {
  return forEachDocument(
    getFirestore().collection('accountDeletions'),
    async record => {
      await eraseAccount(record.id);
      const requestedAt = timestampSchema.parse(record.get('requestedAt'));
      if (nowMs - requestedAt >= RECORD_RETENTION_MS) {
        await record.ref.delete();
      }
    },
  );
}
