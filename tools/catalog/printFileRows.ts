import path from 'node:path';

import {printRow} from '../cli/jsonLines';

/** Prints one row for each file. A bad file gives `{file, error}` and exit code 1, and the rest continue. */
export async function printFileRows(
  filePaths: string[],
  createRow: (filePath: string) => Promise<object>,
): Promise<void> {
  for (const filePath of filePaths) {
    const row = await createRow(filePath).catch((error: Error) => {
      process.exitCode = 1;
      return {file: path.relative('.', filePath), error: error.message};
    });
    printRow(row);
  }
}
