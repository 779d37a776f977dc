import path from 'node:path';

import {getMonth} from '@sotto/domain/catalog';

import {fillLiveSchedule} from '../../../functions/src/live/fillLiveSchedule';
import {
  CATALOG_DIRECTORY,
  readCatalogFile,
} from '../../../tools/catalog/catalogFiles';
import {publishEntry} from '../../../tools/catalog/publishEntry';
import type {PublishResult} from '../../../tools/catalog/PublishResult';
import {createSeedPublisher} from './createSeedPublisher';

/** Publishes files of content/catalog, with drops dated from the current month, and fills the live schedule. */
export async function seedCatalogFiles(
  filePaths: string[],
): Promise<PublishResult[]> {
  const publisher = createSeedPublisher();
  const nowMs = await publisher.clock.getNow();
  const results: PublishResult[] = [];
  for (const filePath of filePaths) {
    const entry = await readCatalogFile(
      path.resolve(CATALOG_DIRECTORY, filePath),
      getMonth(nowMs),
    ).catch((error: Error) => console.error(`${filePath}: ${error.message}`));
    if (entry) {
      results.push(await publishEntry(publisher, entry));
    }
  }
  await fillLiveSchedule(nowMs);
  return results;
}
