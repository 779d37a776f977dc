import {defineConfig} from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';

// Node code. The app's own tests under src/ run in Jest, which React Native requires.
export default defineConfig({
  cacheDir: '.local/vitest',
  test: {
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{content,domain,functions,tools,dev}/**/*.test.ts'],
          exclude: ['**/node_modules/**', EMULATOR_TESTS],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: [`{functions,tools,dev}/${EMULATOR_TESTS}`],
          exclude: ['**/node_modules/**'],
          globalSetup: 'dev/testing/server/startTestEmulators.ts',
          setupFiles: 'dev/testing/server/initializeTestApp.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
