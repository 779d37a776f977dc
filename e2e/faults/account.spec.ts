import type {Page} from '@playwright/test';

import {seedAccount} from '../../dev/seed/seedAccount';
import {readBalance} from '../../functions/src/credits/ledger';
import {readDeviceStorage, readRows} from '../support/accountData';
import {addSession} from '../support/addSession';
import {exportData} from '../support/exportData';
import {
  findButton,
  findText,
  findTextbox,
  openTab,
  pressButton,
} from '../support/locators';
import {openMembership} from '../support/membership';
import {
  dropRequest,
  dropResponse,
  interceptRequest,
  runOffline,
  submitWithFaults,
  UNREACHABLE_TEXT,
} from '../support/networkFaults';
import {
  countPlayingLayers,
  expectAudioPlaying,
  findSessionRow,
} from '../support/player';
import {openAppAs, openNewAccount, signOut} from '../support/signIn';
import {
  openSignIn,
  readMailedCodes,
  requestMailedCode,
  submitBirthDate,
} from '../support/signUp';
import {expect, test} from '../support/test';

const TITLE = 'Patient mornings';
const PRIVATE_TEXT = 'I have all the time I need.';
const WELCOME_TEXT = 'Sessions written from';

/** From Home. */
async function writeReflectionDraft(page: Page) {
  await pressButton(page, /^Evening reflection/);
  await findTextbox(page, 'Your answer').fill(PRIVATE_TEXT);
  await pressButton(page, 'Back');
}

/** From Home. */
async function switchToNewAccount(page: Page) {
  await pressButton(page, 'Settings');
  await signOut(page);
  const {email} = await seedAccount();
  await submitBirthDate(page);
  const code = await requestMailedCode(page, email);
  await findTextbox(page, '6-digit code').fill(code);
}

async function deleteAccountWithFaults(page: Page) {
  const {uid} = await openNewAccount(page);
  await writeReflectionDraft(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await submitWithFaults(page, /deleteAccount/, {
    buttonName: 'Delete everything',
  });
  return uid;
}

test('signing in needs one mailed code', async ({page}) => {
  const {email} = await seedAccount();
  await openSignIn(page);
  await findTextbox(page, 'Email address').fill(email);

  await submitWithFaults(page, /requestCode/, {buttonName: 'Email me a code'});
  await pressButton(page, 'I already have a code');
  const codes = await readMailedCodes(email);
  await dropRequest(page, /verifyCode/, () =>
    findTextbox(page, '6-digit code').fill(codes[0]),
  );
  await expect(findText(page, UNREACHABLE_TEXT)).toBeVisible();
  await dropResponse(page, /verifyCode/, () => pressButton(page, 'Sign in'));
  await dropResponse(page, /signInWithCustomToken/, () =>
    pressButton(page, 'Sign in'),
  );
  await pressButton(page, 'Sign in');

  await expect(findButton(page, '30 credits')).toBeVisible();
  expect(codes).toHaveLength(1);
});

test('a purchase grants its credits once', async ({page}) => {
  const {uid} = await openNewAccount(page, {status: 'none'});
  await pressButton(page, 'See membership');

  await submitWithFaults(page, /validateReceipt/, {
    buttonName: 'Start free trial',
    retryButtonName: 'Confirm purchase',
    errorText: 'Your purchase is saved',
  });

  await expect(findButton(page, '30 credits')).toBeVisible();
  expect(await readRows(uid, 'ledger')).toMatchObject([{delta: 30}]);
});

test('a purchase that did not reach the server is confirmed after a restart', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page, {status: 'none'});
  await pressButton(page, 'See membership');
  await dropRequest(page, /validateReceipt/, () =>
    pressButton(page, 'Start free trial'),
  );

  await page.reload();

  await expect.poll(() => readBalance(uid)).toBe(30);
});

test('a repeated restore grants nothing', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await openMembership(page);

  await submitWithFaults(page, /validateReceipt/, {
    buttonName: /^Restore purchases/,
  });
  await pressButton(page, /^Restore purchases/);

  await expect(findText(page, 'Membership restored')).toBeVisible();
  expect(await readRows(uid, 'ledger')).toMatchObject([{delta: 30}]);
});

test('an interrupted export is complete when repeated', async ({page}) => {
  await openNewAccount(page);
  await pressButton(page, 'Settings');
  const route = await interceptRequest(
    page,
    /Firestore\/Listen\/channel/,
    () => pressButton(page, /^Export my data/),
    'reports',
  );
  await runOffline(page, async () => {
    await route.abort();
    await expect(findText(page, 'Your export didn’t finish')).toBeVisible();
  });
  await pressButton(page, 'Back');

  const {affirmations} = await exportData(page);

  expect(affirmations).toHaveLength(3);
});

test('a repeated account deletion clears the device', async ({page}) => {
  const uid = await deleteAccountWithFaults(page);

  await pressButton(page, 'Delete everything');

  await expect(findText(page, WELCOME_TEXT)).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain(uid);
});

test('a restart after an unanswered account deletion clears the device', async ({
  page,
}) => {
  const uid = await deleteAccountWithFaults(page);

  await page.reload();

  await expect(findText(page, WELCOME_TEXT)).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain(uid);
});

test('the next account on a device gets nothing of the previous one', async ({
  page,
}) => {
  const {uid: previousUid} = await seedAccount();
  await addSession(previousUid, {
    status: 'ready',
    title: TITLE,
    script: [{line: PRIVATE_TEXT}],
  });
  await openAppAs(page, previousUid);
  await openTab(page, 'Sessions');
  await findSessionRow(page, TITLE).click();
  await expectAudioPlaying(page, 'voice');
  await pressButton(page, 'Collapse');
  await openTab(page, 'Home');
  await writeReflectionDraft(page);

  await switchToNewAccount(page);

  await pressButton(page, /^Evening reflection/);
  await expect(findTextbox(page, 'Your answer')).toBeEmpty();
  await expect(page.getByText(TITLE)).toHaveCount(0);
  expect(await countPlayingLayers(page)).toBe(0);
  expect(await readDeviceStorage(page)).not.toContain(previousUid);
});
