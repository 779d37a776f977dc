import {
  test as baseTest,
  type ConsoleMessage,
  expect,
  type Page,
} from '@playwright/test';

import {initializeDevApp} from '../../dev/functions/initializeDevApp';
import {updateServerSettings} from '../../dev/functions/serverSettings';
import {setEmulatorEnvironment} from '../../dev/launcher/emulatorEnvironment';
import {BROWSER_TEST_PORTS} from '../../dev/launcher/ports';
import {DEFAULT_SERVER_SETTINGS} from '../../dev/ServerSettings';

// Tests seed and inspect the emulators through the Admin SDK.
setEmulatorEnvironment(BROWSER_TEST_PORTS);
initializeDevApp();

// Reanimated prints this in development whenever Reduce Motion is on, as it is in these tests.
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

function isProblem(message: ConsoleMessage) {
  // Chromium logs each refused request by itself. Only a console call has arguments.
  return (
    ['error', 'warning'].includes(message.type()) &&
    message.args().length > 0 &&
    !message.text().startsWith(REDUCED_MOTION_NOTICE)
  );
}

function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    if (isProblem(message)) {
      problems.push(message.text());
    }
  });
  return problems;
}

/** Fails on any console error or warning, and restores the server settings afterwards. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const problems = collectConsoleProblems(page);
    await runTest(page);
    await updateServerSettings(DEFAULT_SERVER_SETTINGS);
    expect(problems).toEqual([]);
  },
});

export {expect};
