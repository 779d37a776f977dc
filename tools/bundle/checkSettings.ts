import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

import {parseAppConfig} from '@sotto/domain/appConfig';
import {program} from 'commander';

import appConfig from '../../app.config.json';
import {parseSettings} from '../../functions/src/settings';
import {FUNCTIONS_SETTINGS_FILE} from './releasePaths';

function checkAppSettings(): void {
  parseAppConfig(appConfig);
}

function checkFunctionsSettings(): void {
  if (!existsSync(FUNCTIONS_SETTINGS_FILE)) {
    throw new Error(
      'functions/.env does not exist. Copy functions/.env.example and set each value.',
    );
  }
  parseSettings({...parseEnv(readFileSync(FUNCTIONS_SETTINGS_FILE, 'utf8'))});
}

program
  .command('app')
  .description('Checks app.config.json. Native release builds run this first.')
  .action(checkAppSettings);
program
  .command('functions')
  .description('Checks functions/.env. A deployment runs this first.')
  .action(checkFunctionsSettings);
// Xcode lists a line that starts with "error:" as a build error.
program
  .parseAsync()
  .catch((error: Error) => program.error(`error: ${error.message}`));
