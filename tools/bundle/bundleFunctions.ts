import {existsSync} from 'node:fs';
import {copyFile, rm} from 'node:fs/promises';
import path from 'node:path';

import type {Plugin} from 'esbuild';

import {createFunctionsBuild} from '../build/buildFunctions';
import {
  FUNCTIONS_SETTINGS_FILE,
  RELEASE_FUNCTIONS_DIRECTORY,
} from './releasePaths';
import {assertNoDevSources} from './assertNoDevSources';

const rejectDevSources: Plugin = {
  name: 'reject-dev-sources',
  setup(build) {
    build.onLoad({filter: /./}, source => {
      assertNoDevSources('functions', [source.path]);
      return null;
    });
  },
};

/** Returns the path of the bundle's entry file. */
export async function bundleFunctions(): Promise<string> {
  await rm(RELEASE_FUNCTIONS_DIRECTORY, {recursive: true, force: true});
  const build = await createFunctionsBuild(
    'functions/src/index.ts',
    RELEASE_FUNCTIONS_DIRECTORY,
    [rejectDevSources],
  );
  await build.rebuild().finally(build.dispose);

  // The Firebase CLI reads settings from the deployed directory. A fresh clone has none.
  if (existsSync(FUNCTIONS_SETTINGS_FILE)) {
    await copyFile(
      FUNCTIONS_SETTINGS_FILE,
      path.join(RELEASE_FUNCTIONS_DIRECTORY, '.env'),
    );
  }
  return path.join(RELEASE_FUNCTIONS_DIRECTORY, 'index.js');
}
