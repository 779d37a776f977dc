import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../.local/playwright',
  timeout: 300_000,
  // A toast or a countdown can expire while a slow machine captures three sizes.
  retries: 1,
});
