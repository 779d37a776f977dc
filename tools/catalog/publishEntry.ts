import {isDeepStrictEqual} from 'node:util';

import {
  type CatalogEntry,
  getRowPath,
} from '../../functions/src/catalog/CatalogEntry';
import {createPublishedRow} from '../../functions/src/catalog/createPublishedRow';
import type {Publisher} from '../../functions/src/catalog/Publisher';
import {addSourceHash} from '../../functions/src/catalog/sourceHash';
import {getReference} from '../../functions/src/platform/documents';
import type {PublishResult} from './PublishResult';

/** Replaces the entry's row if it differs. `isForced` makes the audio again even if its source is unchanged. */
export async function publishEntry(
  publisher: Publisher,
  entry: CatalogEntry,
  {isForced = false} = {},
): Promise<PublishResult> {
  const rowPath = getRowPath(entry);
  const storedRow = (await getReference(rowPath).get()).data();
  const row = addSourceHash(
    await createPublishedRow(publisher, entry, isForced ? {} : storedRow),
  );
  const isChanged = !isDeepStrictEqual(storedRow, row);
  if (isChanged) {
    await getReference(rowPath).set(row);
  }
  return {rowPath, isChanged};
}
