import path from 'node:path';

import {expect, type Page} from '@playwright/test';

import {PROJECT_ROOT} from '../../tools/projectRoot';
import {findText} from '../support/locators';
import {findControlViolations} from './findControlViolations';

const LAYOUT_DELAY_MS = 300;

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

/**
 * Saves .local/screenshots/WIDTH/`name`.png for each phone size, with that phone's safe areas.
 * An inaccessible control fails the test, which still captures its remaining screens.
 */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const {width, height, insets} of requestedPhones) {
    await page.setViewportSize({width, height});
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: path.join(
        PROJECT_ROOT,
        '.local',
        'screenshots',
        String(width),
        `${name}.png`,
      ),
      style: '#dev-drawer {display: none}',
    });
    expect
      .soft(await findControlViolations(page), `${name} at width=${width}`)
      .toEqual([]);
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
