import {expect, type Page} from '@playwright/test';

import {callDevAction} from '../../dev/fakes/callDevAction';
import type {AccountOptions} from '../../dev/seed/seedAccount';
import {LAUNCHER_URL} from './launcher';
import {findText, pressButton} from './locators';
import {openNewAccount} from './signIn';

/** Seeds in the launcher, because Playwright's loader cannot run the engine's dynamic imports. */
export function addGuideHistory(uid: string) {
  return callDevAction(LAUNCHER_URL, 'addGuideHistory', {uid});
}

export async function openGuide(page: Page, options?: AccountOptions) {
  const account = await openNewAccount(page, options);
  await pressButton(page, 'Guide');
  return account;
}

export function findComposer(page: Page) {
  return page.getByRole('textbox', {name: 'Message'});
}

export async function sendMessage(page: Page, text: string) {
  await findComposer(page).fill(text);
  await pressButton(page, 'Send');
  await expect(findComposer(page)).not.toHaveValue(text);
  await expect(page.getByLabel('The guide is replying')).toBeHidden();
}

export async function selectMenuItem(page: Page, name: string | RegExp) {
  await pressButton(page, 'Guide menu');
  await pressButton(page, name);
}

/** Leaves the mouse button down. */
export async function holdTalkButton(page: Page) {
  await page.getByRole('button', {name: 'Talk', exact: true}).hover();
  await page.mouse.down();
  await expect(findText(page, /^0:0[1-9]$/)).toBeVisible();
}
