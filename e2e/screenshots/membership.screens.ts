import {getUserPath} from '@sotto/domain/paths';

import {getReference} from '../../functions/src/platform/documents';
import {pressDevButton, setDevSetting} from '../support/devPanel';
import {pressButton} from '../support/locators';
import {openMembership, seedLedger} from '../support/membership';
import {openNewAccount} from '../support/signIn';
import {test} from '../support/test';
import {captureWithText} from './captureScreen';

const SESSION_TITLES = {
  voice: 'A steady voice in any room',
  sleep:
    'Letting the day go when my thoughts keep circling long after the lights are out',
};

async function seedSpending(uid: string) {
  for (const [sessionId, title] of Object.entries(SESSION_TITLES)) {
    await getReference(getUserPath(uid, 'sessions', sessionId)).set({title});
  }
  await seedLedger(uid, [
    {delta: -4, reason: 'session', refId: 'voice'},
    {delta: -1, reason: 'chat', refId: null},
    {delta: 6, reason: 'refund', refId: 'sleep'},
    {delta: -6, reason: 'session', refId: 'sleep'},
    {delta: 0, reason: 'session', refId: 'deleted'},
  ]);
}

test('paywall', async ({page}) => {
  await openNewAccount(page, {status: 'none'});
  await openMembership(page);
  await captureWithText(page, 'Limited access', 'membership-limited');
  await pressButton(page, 'Credit history');
  await captureWithText(
    page,
    'Every credit you receive',
    'credit-history-empty',
  );

  await setDevSetting(page, 'Store outcome', 'unreachable');
  await pressButton(page, 'See membership');
  await captureWithText(
    page,
    'We can’t reach the store',
    'paywall-unreachable',
  );

  await setDevSetting(page, 'Store outcome', 'failing billing');
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Start free trial', 'paywall-trial');

  await pressButton(page, 'Start free trial');
  await captureWithText(
    page,
    'The payment didn’t go through',
    'paywall-declined',
  );

  await setDevSetting(page, 'Network', 'offline');
  await captureWithText(page, 'Reconnect to subscribe', 'paywall-offline');
});

test('a slow store', async ({page}) => {
  await page.route(/getFakeStoreState/, () => {});
  await openNewAccount(page, {status: 'none'});
  await pressButton(page, 'See membership');
  await captureWithText(page, 'Monthly', 'paywall-loading');
});

test('expired', async ({page}) => {
  await openNewAccount(page, {status: 'expired'});
  await openMembership(page);
  await captureWithText(page, 'Membership ended', 'membership-expired');

  await pressButton(page, 'Renew membership');
  await captureWithText(page, '$14.99 today', 'paywall-returning');
});

test('trial and grace', async ({page}) => {
  await openNewAccount(page);
  await openMembership(page);
  await captureWithText(page, 'First payment on', 'membership-trial');

  await pressDevButton(page, 'Start grace now');
  await captureWithText(page, 'Payment needed', 'membership-grace');
});

test('active', async ({page}) => {
  const {uid} = await openNewAccount(page, {status: 'active'});
  await seedSpending(uid);
  await openMembership(page);
  await captureWithText(page, 'Renews on', 'membership-active');

  await pressButton(page, 'Credit history');
  await captureWithText(page, SESSION_TITLES.voice, 'credit-history-rows');
});
