import {getMonth, type Month, monthSchema} from '@sotto/domain/catalog';
import {Command, InvalidArgumentError} from 'commander';
import {initializeApp} from 'firebase-admin/app';

import type {Publisher} from '../../../../functions/src/catalog/Publisher';
import {screenEntry} from '../../../../functions/src/catalog/screenEntry';
import {firestoreFileStore} from '../../../../functions/src/files/firestoreFileStore';
import {fillLiveSchedule} from '../../../../functions/src/live/fillLiveSchedule';
import {getReference} from '../../../../functions/src/platform/documents';
import type {ServerClock} from '../../../../functions/src/platform/ServerServices';
import {createLocalSpeechSynthesizer} from '../../../build/buildSpeechRuntime';
import {listCatalogFiles, readCatalogFile} from '../../../catalog/catalogFiles';
import {printFileRows} from '../../../catalog/printFileRows';
import {publishEntry} from '../../../catalog/publishEntry';
import {publishVoicesAndMusic} from '../../../catalog/publishVoicesAndMusic';
import {printRow} from '../../jsonLines';

interface PublishOptions {
  project?: string;
  firstDropMonth?: Month;
  force?: boolean;
}

function parseMonth(text: string): Month {
  if (!monthSchema.safeParse(text).success) {
    throw new InvalidArgumentError('Expected YYYY-MM.');
  }
  return text;
}

async function connectToDatabase(projectId?: string): Promise<ServerClock> {
  if (projectId === undefined) {
    // Imported on demand, so that publishing to a real project needs nothing from dev/.
    const {connectToEmulator} =
      await import('../../../../dev/seed/catalog/connectToEmulator');
    return connectToEmulator();
  }
  initializeApp({projectId});
  return {getNow: async () => Date.now()};
}

/** The project remembers the month, so a later run does not postpone the drops. */
async function resolveFirstDropMonth(
  clock: ServerClock,
  requestedMonth?: Month,
): Promise<Month> {
  const settings = await getReference('catalogSettings/drops').get();
  const firstDropMonth =
    requestedMonth ??
    settings.get('firstDropMonth') ??
    getMonth(await clock.getNow());
  await settings.ref.set({firstDropMonth});
  return firstDropMonth;
}

async function publishCatalog(
  filePaths: string[],
  options: PublishOptions,
): Promise<void> {
  const clock = await connectToDatabase(options.project);
  const firstDropMonth = await resolveFirstDropMonth(
    clock,
    options.firstDropMonth,
  );
  const publisher: Publisher = {
    clock,
    fileStore: firestoreFileStore,
    speechSynthesizer: await createLocalSpeechSynthesizer(),
  };

  const isWholeCatalog = filePaths.length === 0;
  if (isWholeCatalog) {
    (await publishVoicesAndMusic(publisher)).forEach(printRow);
  }
  await printFileRows(
    isWholeCatalog ? listCatalogFiles() : filePaths,
    async filePath => {
      const entry = await readCatalogFile(filePath, firstDropMonth);
      await screenEntry(entry);
      return publishEntry(publisher, entry, {isForced: options.force});
    },
  );
  await fillLiveSchedule(await clock.getNow());
}

export const command = new Command()
  .description(
    'Validates, screens, renders and uploads what changed. Prints {rowPath, isChanged} or {file, error} for each item.',
  )
  .argument(
    '[files...]',
    'text files (default: voices, music and all of content/catalog)',
  )
  .option(
    '--project <id>',
    'Firebase project (default: the emulator of `npm run dev`)',
  )
  .option(
    '--first-drop-month <YYYY-MM>',
    'release month of drop 1 (default: as in the previous run, or this month)',
    parseMonth,
  )
  .option('--force', 'render unchanged scripts too')
  .action(publishCatalog);
