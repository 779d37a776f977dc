import type {Page} from '@playwright/test';
import {getAuth} from 'firebase-admin/auth';

import {type AccountOptions, seedAccount} from '../../dev/seed/seedAccount';
import {pressButton} from './locators';

export async function openAppAs(page: Page, uid: string) {
  await page.goto(`/?token=${await getAuth().createCustomToken(uid)}`);
}

/** Opens Home on a new, onboarded account. */
export async function openNewAccount(page: Page, options?: AccountOptions) {
  const account = await seedAccount(options);
  await openAppAs(page, account.uid);
  return account;
}

/** From a screen with a Sign out button. */
export async function signOut(page: Page) {
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
}
