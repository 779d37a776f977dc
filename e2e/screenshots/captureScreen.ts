import {findContrastViolations} from './findContrastViolations';
import path from 'node:path';

import {expect, type Page} from '@playwright/test';

import {PROJECT_ROOT} from '../../tools/projectRoot';
import {findText} from '../support/locators';
import {findControlViolations} from './findControlViolations';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.local', 'screenshots');
/** Longer than the 50 ms in which the preview notices new safe areas. */
const LAYOUT_INTERVAL_MS = 60;

// The default size is last, so the test continues at that size.
const PHONES = [
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  {width: 430, height: 932, insets: {top: 59, bottom: 34}},
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
];

const requestedWidths = process.env.SCREENSHOT_WIDTHS?.split(',').map(Number);
const requestedPhones = PHONES.filter(
  phone => requestedWidths?.includes(phone.width) ?? true,
);

/** Runs in the page. Resolves once no text has moved for `intervalMs`. */
async function waitForStableLayout(intervalMs: number) {
  function readLayout() {
    const elements = [...document.querySelectorAll('[dir]')];
    return JSON.stringify(
      elements.map(element => element.getBoundingClientRect()),
    );
  }

  let previousLayout;
  do {
    previousLayout = readLayout();
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve, intervalMs));
    await new Promise(requestAnimationFrame);
  } while (readLayout() !== previousLayout);
}

/**
 * Saves .local/screenshots/WIDTH/`name`.png for each phone size, with that phone's safe areas.
 * An inaccessible control or text fails the test, which still captures its remaining screens.
 */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const {width, height, insets} of requestedPhones) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
    await page.evaluate(waitForStableLayout, LAYOUT_INTERVAL_MS);
    const screenshot = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, String(width), `${name}.png`),
      style: '#dev-drawer {display: none}',
    });
    const violations = [
      ...(await findContrastViolations(page, screenshot)),
      ...(await findControlViolations(page)),
    ];
    expect.soft(violations, `${name} at width=${width}`).toEqual([]);
  }
}

/** Captures once `text` is visible. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await findText(page, text).waitFor();
  await captureScreen(page, name);
}
