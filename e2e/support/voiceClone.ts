import {expect, type Page} from '@playwright/test';

import {findText, pressButton} from './locators';

const ENROLLMENT_TIMEOUT_MS = 100_000;

/** From Home. */
export async function openVoiceClone(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Voice clone');
}

export async function startTake(page: Page) {
  await pressButton(page, 'Start recording');
  await expect(
    page.getByRole('progressbar', {name: /^1\d seconds left/}),
  ).toBeVisible();
}

export async function recordTake(page: Page, nextLabel: string) {
  await startTake(page);
  await pressButton(page, 'Done reading');
  await pressButton(page, nextLabel);
}

export function waitForEnrollment(page: Page, expectedText: string) {
  return expect(findText(page, expectedText)).toBeVisible({
    timeout: ENROLLMENT_TIMEOUT_MS,
  });
}
