import {catalogItemSchema, getCatalogScriptPath} from '@sotto/domain/catalog';
import type {DocumentSnapshot} from 'firebase-admin/firestore';

import {getReference} from '../platform/documents';
import type {Publisher} from './Publisher';

/** Deletes the audio that a row owned in `previousSnapshot`, unless the row still uses it. */
export async function deleteReplacedAudio(
  {fileStore}: Publisher,
  previousSnapshot: DocumentSnapshot,
): Promise<void> {
  const rowPath = previousSnapshot.ref.path;
  const {data: audioPath} = catalogItemSchema.shape.audioPath.safeParse(
    previousSnapshot.get('audioPath'),
  );
  // Schedule rows point at the rotation's audio, so it outlives its row.
  if (
    !audioPath?.startsWith(`${rowPath}/`) ||
    rowPath.startsWith('liveSessions/')
  ) {
    return;
  }
  const currentSnapshot = await getReference(rowPath).get();
  if (currentSnapshot.get('audioPath') !== audioPath) {
    await fileStore.deleteFile(audioPath);
    await getReference(getCatalogScriptPath(audioPath)).delete();
  }
}
