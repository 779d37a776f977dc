import type {Page} from '@playwright/test';

import {pressDevButton, setDevSetting} from './support/devPanel';
import {findButton, findText, pressButton} from './support/locators';
import {openMembership, seedLedger} from './support/membership';
import {openNewAccount} from './support/signIn';
import {expect, test} from './support/test';

async function openPaywall(page: Page, outcome = 'success') {
  await openNewAccount(page, {status: 'none'});
  await setDevSetting(page, 'Store outcome', outcome);
  await pressButton(page, 'See membership');
}

test('a purchase restored on a second account is refused', async ({page}) => {
  await openPaywall(page);
  await pressButton(page, 'Start free trial');
  await expect(findButton(page, '30 credits')).toBeVisible();

  await openPaywall(page);
  await pressButton(page, 'Restore');

  await expect(
    findText(page, 'belongs to another Sotto account'),
  ).toBeVisible();
});

test('a cancelled purchase leaves the account in limited mode', async ({
  page,
}) => {
  await openPaywall(page, 'cancelled');

  await pressButton(page, 'Start free trial');
  await expect(findButton(page, 'Start free trial')).toBeEnabled();
  await pressButton(page, 'Skip');

  await expect(findButton(page, '0 credits')).toBeVisible();
});

test('a declined payment shows the reason', async ({page}) => {
  await openPaywall(page, 'failing billing');

  await pressButton(page, 'Start free trial');

  await expect(findText(page, 'The payment didn’t go through')).toBeVisible();
});

test('an unreachable store can be tried again', async ({page}) => {
  await openPaywall(page, 'unreachable');
  await expect(findText(page, 'We can’t reach the store')).toBeVisible();

  await setDevSetting(page, 'Store outcome', 'success');
  await pressButton(page, 'Try again');

  await expect(findButton(page, 'Start free trial')).toBeEnabled();
});

test('a receipt in grace opens Home with a payment warning', async ({page}) => {
  await openPaywall(page, 'grace');

  await pressButton(page, 'Start free trial');

  await expect(findText(page, 'Your payment didn’t go through')).toBeVisible();
});

test('an expired receipt leads to a paid subscription with no second trial', async ({
  page,
}) => {
  await openPaywall(page, 'expired');
  await pressButton(page, 'Start free trial');
  await expect(findText(page, 'Welcome back')).toBeVisible();

  await setDevSetting(page, 'Store outcome', 'success');
  await pressButton(page, 'Subscribe');

  await expect(findButton(page, '130 credits')).toBeVisible();
});

test('a cancellation in the store reaches the Membership screen', async ({
  page,
}) => {
  await openNewAccount(page, {status: 'active'});
  await openMembership(page);

  await pressDevButton(page, 'Cancel renewal');

  await expect(findText(page, 'Renewal is off')).toBeVisible();
});

test('Credit history loads older rows on scrolling', async ({page}) => {
  const {uid} = await openNewAccount(page, {status: 'active'});
  await seedLedger(
    uid,
    Array(45).fill({delta: -1, reason: 'chat', refId: null}),
  );
  await openMembership(page);
  await pressButton(page, 'Credit history');
  await findText(page, '10 guide messages').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(findText(page, 'Trial credits')).toBeVisible({timeout: 250});
  }).toPass({intervals: [100]});
});
