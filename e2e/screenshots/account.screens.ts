import {EventEmitter, once} from 'node:events';
import type {Page} from '@playwright/test';
import {getUserPath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';

import {seedAuthUser} from '../../dev/seed/seedAccount';
import {setDevSetting} from '../support/devPanel';
import {findText, findTextbox, pressButton} from '../support/locators';
import {openAppAs, openNewAccount} from '../support/signIn';
import {
  openSignIn,
  requestMailedCode,
  submitBirthDate,
  submitFocus,
} from '../support/signUp';
import {test} from '../support/test';
import {captureScreen} from './captureScreen';

async function captureAtText(page: Page, text: string, name: string) {
  await findText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('age gate', async ({page}) => {
  await page.goto('/');
  await captureAtText(page, 'Sessions written from', 'welcome-empty');
  await submitBirthDate(page, 17);
  await captureAtText(page, 'Is this your date of birth?', 'welcome-confirm');
  await pressButton(page, 'Yes, that’s right');
  await captureAtText(page, 'Sotto is for adults', 'welcome-refused');
});

test('sign-in', async ({page}) => {
  await openSignIn(page);
  await captureAtText(page, 'Come on in', 'sign-in-empty');
  await setDevSetting(page, 'Provider outcome', 'provider error');
  await pressButton(page, 'Continue with Google');
  await pressButton(page, 'Email me a code');
  await captureAtText(page, 'Enter an email address', 'sign-in-errors');

  const code = await requestMailedCode(page, 'newcomer@sotto.example');
  await captureScreen(page, 'sign-in-code');
  await findTextbox(page, '6-digit code').fill(
    code === '123456' ? '654321' : '123456',
  );
  await captureAtText(page, 'That code isn’t right', 'sign-in-code-incorrect');
});

test('onboarding', async ({page}) => {
  await openAppAs(page, (await seedAuthUser()).uid);
  await captureAtText(page, 'When were you born?', 'onboarding-birth-date');
  await submitBirthDate(page);
  await captureAtText(page, 'What would you like', 'onboarding-focus');
  await submitFocus(page, 'I want to cure my diabetes without medication');
  await captureAtText(page, 'Change my words', 'onboarding-refused');
  await pressButton(page, 'Change my words');
  await submitFocus(page);
  await captureAtText(
    page,
    'Your first affirmations',
    'onboarding-affirmations',
  );
  await findTextbox(page, 'Affirmation 1').fill(
    'I speak slowly and clearly. '.repeat(6),
  );
  await pressButton(page, 'Save and continue');
  await captureAtText(page, 'Keep this to 140', 'onboarding-too-long');
});

test('settings', async ({page}) => {
  await openNewAccount(page, {email: 'listener@sotto.example'});
  await pressButton(page, 'Settings');
  await captureAtText(page, 'Your practice', 'settings-top');
  await captureAtText(page, 'For adults 18', 'settings-bottom');
  await pressButton(page, 'Sign out');
  await captureAtText(page, 'Sign out of Sotto?', 'settings-sign-out');
  await pressButton(page, 'Cancel');

  for (const title of ['Focus', 'Terms', 'Privacy', 'Licenses']) {
    await pressButton(page, title);
    await captureScreen(page, `settings-${title.toLowerCase()}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Delete account');
  await captureAtText(page, 'Before you go', 'settings-delete');
  await pressButton(page, 'Delete my account');
  await captureAtText(page, 'Keep my account', 'settings-delete-confirm');
  await pressButton(page, 'Keep my account');
  await setDevSetting(page, 'Network', 'offline');
  await captureAtText(page, 'Keep a copy', 'settings-delete-offline');
});

test('export', async ({page}) => {
  await openNewAccount(page);
  await pressButton(page, 'Settings');
  await findText(page, '3 on widget').waitFor();
  const requestEvents = new EventEmitter();
  const resumePromise = once(requestEvents, 'resume');
  await page.route(/Firestore\/Listen/, route =>
    resumePromise.then(() => route.continue()),
  );
  await pressButton(page, /^Export my data/);
  await captureAtText(page, 'Preparing your file', 'export-preparing');
  await pressButton(page, 'Back');
  requestEvents.emit('resume');
  await captureAtText(page, 'Your export is ready', 'export-toast');
  await pressButton(page, 'Settings');
  await captureAtText(page, 'Tap to save', 'export-ready');
});

test('affirmations', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Affirmations/);
  await captureAtText(page, 'In your words', 'affirmations-list');
  await pressButton(page, /^Reorder/);
  await captureScreen(page, 'affirmations-reorder');
  await pressButton(page, /^Edit: My voice/);
  await captureAtText(page, 'Edit affirmation', 'affirmations-edit');
  await pressButton(page, 'Delete');
  await captureAtText(page, 'Delete this affirmation?', 'affirmations-delete');
  await pressButton(page, 'Delete affirmation');

  const firestore = getFirestore();
  await firestore.recursiveDelete(
    firestore.collection(getUserPath(uid, 'affirmations')),
  );
  await captureAtText(page, 'Words to come back to', 'affirmations-empty');
});
