import type {Page} from '@playwright/test';
import {getUserPath} from '@sotto/domain/paths';
import {getAuth} from 'firebase-admin/auth';

import {PROVIDER_EMAIL} from '../dev/fakes/providerIdentity';
import {seedAccount} from '../dev/seed/seedAccount';
import {getReference} from '../functions/src/platform/documents';
import {operateDevPanel, setDevSetting} from './support/devPanel';
import {findText, findTextbox, pressButton} from './support/locators';
import {signOut} from './support/signIn';
import {
  getBirthDate,
  openSignIn,
  requestMailedCode,
  signUp,
  submitBirthDate,
} from './support/signUp';
import {expect, test} from './support/test';

async function findProviderUsers() {
  return (await getAuth().getUsers([{email: PROVIDER_EMAIL}])).users;
}

async function signInWithApple(page: Page) {
  await page.goto('/');
  await setDevSetting(page, 'Provider', 'apple.com');
  await submitBirthDate(page);
  await pressButton(page, 'Continue with Apple');
}

test.afterEach(async () => {
  for (const {uid} of await findProviderUsers()) {
    await getAuth().deleteUser(uid);
  }
});

test('acceptance 1: an age of 17 is refused and sign-in is unreachable', async ({
  page,
}) => {
  await page.goto('/');

  await submitBirthDate(page, 17);
  await pressButton(page, 'Yes, that’s right');
  await expect(findText(page, 'Sotto is for adults')).toBeVisible();
  await page.reload();

  await expect(findText(page, 'Sotto is for adults')).toBeVisible();
  await expect(page.locator('#app').getByRole('button')).toHaveText([
    'Find someone to talk to',
  ]);
});

test('acceptance 2: a newcomer who starts the trial has 30 credits on Home', async ({
  page,
}) => {
  const {email} = await signUp(page);

  await pressButton(page, 'Start free trial');

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await expect(
    page.getByRole('button', {name: '30 credits', exact: true}),
  ).toBeVisible();
  const {uid} = await getAuth().getUserByEmail(email);
  const profile = await getReference(getUserPath(uid)).get();
  expect(profile.get('birthDate')).toBe(getBirthDate(30));
});

test('Apple sign-in reaches the account that has the same verified address', async ({
  page,
}) => {
  await seedAccount({email: PROVIDER_EMAIL, balance: 17});

  await signInWithApple(page);

  await expect(findText(page, '17 credits')).toBeVisible();
});

test('an email code reaches the account that Google sign-in created', async ({
  page,
}) => {
  await openSignIn(page);
  await pressButton(page, 'Continue with Google');
  await findTextbox(page, 'Your focus').waitFor();
  const [googleUser] = await findProviderUsers();
  await signOut(page);

  await submitBirthDate(page);
  const code = await requestMailedCode(page, PROVIDER_EMAIL);
  await findTextbox(page, '6-digit code').fill(code);

  await expect(findTextbox(page, 'Your focus')).toBeVisible();
  expect(await findProviderUsers()).toMatchObject([{uid: googleUser.uid}]);
});

test('a cancelled platform sign-in stays on Sign-in with no error', async ({
  page,
}) => {
  await openSignIn(page);
  await setDevSetting(page, 'Provider outcome', 'cancelled');

  await pressButton(page, 'Continue with Google');

  await expect(findText(page, 'Continue with Google')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await findProviderUsers()).toEqual([]);
});

test('a token that Firebase Auth rejects shows an error', async ({page}) => {
  await openSignIn(page);
  await setDevSetting(page, 'Provider outcome', 'invalid token');

  await pressButton(page, 'Continue with Google');

  await expect(findText(page, 'That sign-in didn’t go through')).toBeVisible();
});

test('deleting an account that signed in with Apple revokes its tokens', async ({
  page,
}) => {
  await seedAccount({email: PROVIDER_EMAIL});
  await signInWithApple(page);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(findText(page, 'Sessions written from')).toBeVisible();
  expect(await findProviderUsers()).toEqual([]);
  await operateDevPanel(page, panel =>
    expect(panel).toContainText('Apple revocations: 1'),
  );
});
