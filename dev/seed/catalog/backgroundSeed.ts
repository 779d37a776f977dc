// The entry of the process that seedCatalog starts.
import {constants, setPriority} from 'node:os';

import {HOUR_MS} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';

import {fillLiveSchedule} from '../../../functions/src/live/fillLiveSchedule';
import {listCatalogFiles} from '../../../tools/catalog/catalogFiles';
import {connectToEmulator} from './connectToEmulator';
import {seedCatalogFiles} from './seedCatalogFiles';
import {STARTER_FILES} from './starterFiles';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** The first schedule repeats the starter sessions. This refills the rows that have begun in no zone. */
async function refillLiveSchedule(nowMs: number): Promise<void> {
  const futureEvents = await getFirestore()
    .collection('liveEvents')
    .where('startsAt', '>', new Date(nowMs + MAX_UTC_OFFSET_MS))
    .get();
  await Promise.all(
    futureEvents.docs
      .filter(event => event.get('isFromRotation'))
      .filter(event => event.updateTime.isEqual(event.createTime))
      .map(event => event.ref.delete()),
  );
  await fillLiveSchedule(nowMs);
}

async function main(): Promise<void> {
  const clock = await connectToEmulator();
  await seedCatalogFiles(STARTER_FILES);
  console.log('Library, Live and Reset have their first items.');

  const results = await seedCatalogFiles(listCatalogFiles());
  const changedPaths = results
    .filter(result => result.isChanged)
    .map(result => result.rowPath);
  if (changedPaths.some(rowPath => rowPath.startsWith('liveSessions/'))) {
    await refillLiveSchedule(await clock.getNow());
  }
  console.log(`The catalog is complete, with ${results.length} items.`);
}

// The speech threads and ffmpeg inherit this priority, so a user's render goes first.
setPriority(constants.priority.PRIORITY_LOW);
process.on('disconnect', () => process.exit());
main().then(() => process.exit());
