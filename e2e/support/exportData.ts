import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import {pressButton} from './locators';

/** From Home. Returns the parsed file. */
export async function exportData(page: Page, rowName = /^Export my data/) {
  await pressButton(page, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, rowName);
  return JSON.parse(
    await readFile(await (await downloadPromise).path(), 'utf8'),
  );
}
