import {catalogItemSchema} from '@sotto/domain/catalog';
import {
  type DocumentData,
  type DocumentReference,
  getFirestore,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import {getReference} from '../platform/documents';
import {addStatus, createPublishedRow} from './createPublishedRow';
import {parseRowFields, parseScriptedEntry} from './parseEntry';
import type {Publisher} from './Publisher';
import {screenEntry} from './screenEntry';
import {calculateSourceHash} from './sourceHash';
import {type CollectionId, flagSchema, parseSource} from './sourceSchemas';

const audioFieldsSchema = catalogItemSchema.pick({
  audioPath: true,
  durationSec: true,
});

/** A later edit has its own invocation, so the result for an earlier `row` is dropped. */
function updateUnlessEdited(
  reference: DocumentReference,
  row: DocumentData,
  changes: DocumentData,
): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const currentRow = (await transaction.get(reference)).data();
    if (
      currentRow &&
      calculateSourceHash(currentRow) === calculateSourceHash(row)
    ) {
      const sourceHash = calculateSourceHash({...row, ...changes});
      transaction.update(reference, {...changes, sourceHash});
    }
  });
}

async function assertPlayable(
  {fileStore}: Publisher,
  rowPath: string,
  row: DocumentData,
): Promise<void> {
  const {audioPath} = parseSource(audioFieldsSchema, row);
  const isUsable = [`${rowPath}/`, 'liveSessions/'].some(prefix =>
    audioPath.startsWith(prefix),
  );
  if (!isUsable || (await fileStore.readFile(audioPath)) === null) {
    throw new Error(
      'audioPath: is not the audio of this row or of a liveSessions row',
    );
  }
}

async function createChanges(
  publisher: Publisher,
  collectionId: CollectionId,
  id: string,
  row: DocumentData,
): Promise<DocumentData> {
  // Rows from the command line and from the rotation have audio and no script.
  if (row.script === undefined && row.audioPath !== undefined) {
    const fields = parseRowFields(collectionId, id, row);
    await assertPlayable(publisher, `${collectionId}/${id}`, row);
    return addStatus(fields, await publisher.clock.getNow());
  }
  const entry = parseScriptedEntry(collectionId, id, row);
  await screenEntry(entry);
  return createPublishedRow(publisher, entry, row);
}

/** Publishes a row that an editor changed in the console, and writes `status` and `error` to it. */
export async function publishEditedRow(
  publisher: Publisher,
  collectionId: CollectionId,
  id: string,
): Promise<void> {
  const reference = getReference(`${collectionId}/${id}`);
  const row = (await reference.get()).data();
  // An editor deletes `status` to retry an unchanged row.
  if (!row || (row.status && row.sourceHash === calculateSourceHash(row))) {
    return;
  }
  await updateUnlessEdited(reference, row, {status: 'rendering', error: null});
  const changes = await createChanges(publisher, collectionId, id, row).catch(
    (error: Error) => {
      logger.warn(`Skipped rowPath=${reference.path}: ${error.message}`);
      // An editor must be able to withdraw a row that no longer passes its checks.
      const isHidden = flagSchema.safeParse(row.isHidden).data;
      return {
        status: 'failed',
        error: error.message,
        ...(isHidden && {isPublished: false}),
      };
    },
  );
  await updateUnlessEdited(reference, row, changes);
}
