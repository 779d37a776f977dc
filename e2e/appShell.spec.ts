import {getAuth} from 'firebase-admin/auth';

import {pressDevButton, setDevSetting} from './support/devPanel';
import {findText} from './support/locators';
import {openNewAccount} from './support/signIn';
import {expect, test} from './support/test';

test('a test login in the dev panel opens Home', async ({page}) => {
  await page.goto('/');

  await pressDevButton(page, 'Trial');

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a stored login whose user no longer exists is signed out', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();

  await getAuth().deleteUser(uid);
  await page.reload();

  await expect(findText(page, /Welcome|Sessions written from/)).toBeVisible();
});

test('a start with no network opens Home from the stored account', async ({
  page,
}) => {
  await openNewAccount(page);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();

  await setDevSetting(page, 'Network', 'offline');
  await page.reload();

  await expect(findText(page, 'You’re offline')).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});
