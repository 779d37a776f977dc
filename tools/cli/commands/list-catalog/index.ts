import {getMonth} from '@sotto/domain/catalog';
import {Command} from 'commander';

import {
  getSection,
  listCatalogFiles,
  readCatalogFile,
} from '../../../catalog/catalogFiles';
import {printFileRows} from '../../../catalog/printFileRows';

async function describeFile(filePath: string): Promise<object> {
  const {id, fields, durationSec} = await readCatalogFile(
    filePath,
    getMonth(Date.now()),
  );
  return {kind: getSection(filePath).kind, id, ...fields, durationSec};
}

export const command = new Command()
  .description(
    'Prints one row for each file in content/catalog: {kind, title, modality, durationSec, …}. Drops are dated from the current month.',
  )
  .action(() => printFileRows(listCatalogFiles(), describeFile));
