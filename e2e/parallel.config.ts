import {defineConfig} from '@playwright/test';

import baseConfig, {WEB_SERVER} from '../playwright.config';

/** Tags a test that changes what every test shares: the dev clock, the catalog or the forced render failure. */
const EXCLUSIVE_TAG = /@exclusive/;

// For the whole suite only: Playwright applies no filter to a project that another depends on.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../.local/playwright',
  // The emulators and the speech threads need the other cores.
  workers: '50%',
  webServer: {...WEB_SERVER, command: `${WEB_SERVER.command} --warm-up`},
  projects: [
    {name: 'parallel', grepInvert: EXCLUSIVE_TAG},
    {
      name: 'exclusive',
      grep: EXCLUSIVE_TAG,
      workers: 1,
      dependencies: ['parallel'],
    },
  ],
});
