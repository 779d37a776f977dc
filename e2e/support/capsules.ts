import type {Page} from '@playwright/test';

import {findText, openTab, pressButton} from './locators';

export async function openCapsuleList(page: Page) {
  await openTab(page, 'Journal');
  await page.getByRole('radio', {name: 'Time capsules'}).click();
}

export async function fillLetter(page: Page, title: string, body: string) {
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await page.getByRole('textbox', {name: 'Your letter'}).fill(body);
  await page.getByRole('radio', {name: 'Tomorrow'}).click();
}

/** Seals a capsule titled "For tomorrow", and ends on the capsule list. */
export async function sealForTomorrow(page: Page, body: string) {
  await openCapsuleList(page);
  await pressButton(page, 'Write a letter');
  await fillLetter(page, 'For tomorrow', body);
  await pressButton(page, 'Seal letter');
  await pressButton(page, 'Seal it');
  await findText(page, 'Sealed and on its way').waitFor();
  await pressButton(page, 'Done');
}
