import {defineConfig} from '@playwright/test';

import {findChromium} from './dev/launcher/findProgram';
import {LAUNCHER_URL} from './e2e/support/launcher';

export const WEB_SERVER = {
  command: 'node --import tsx dev/launcher/main.ts --test',
  cwd: __dirname,
  url: `${LAUNCHER_URL}/ready`,
  timeout: 600_000,
  reuseExistingServer: !process.env.CI,
  gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
} as const;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: '.local/playwright',
  // The tests share one dev clock.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 30_000},
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: LAUNCHER_URL,
    viewport: {width: 390, height: 844},
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: WEB_SERVER,
});
