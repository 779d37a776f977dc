import {STOCK_VOICES} from '@sotto/content/voices';
import {Command} from 'commander';

import {printRow} from '../../jsonLines';

export const command = new Command()
  .description('Prints one row for each stock voice: {id, name, description}.')
  .action(() => {
    for (const {id, name, description} of STOCK_VOICES) {
      printRow({id, name, description});
    }
  });
