import type {Page} from '@playwright/test';
import {getCapsulePath, getDeliveryMs} from '@sotto/domain/capsules';
import {addDays, getLocalDate, MINUTE_MS} from '@sotto/domain/time';

import {seedAccount} from '../dev/seed/seedAccount';
import {seedCapsule} from '../dev/seed/seedCapsule';
import {getReference} from '../functions/src/platform/documents';
import {sealForTomorrow} from './support/capsules';
import {
  operateDevPanel,
  pressDevButton,
  setDevSetting,
} from './support/devPanel';
import {setClock} from './support/launcher';
import {findText, openTab, pressButton} from './support/locators';
import {openAppAs, openNewAccount} from './support/signIn';
import {expect, test} from './support/test';

const BODY = 'I hope you slept well.';

function getNextDeliveryMs() {
  return getDeliveryMs(addDays(getLocalDate(Date.now(), 'UTC'), 1), 'UTC');
}

function expectNotifications(page: Page, expectedTexts: RegExp[]) {
  return operateDevPanel(page, async panel => {
    await expect(panel).toContainText(` ${expectedTexts.length} arrived`);
    await expect(panel.locator('.notification')).toHaveText(expectedTexts);
  });
}

function tapNotification(page: Page) {
  return operateDevPanel(page, panel => panel.locator('.notification').click());
}

async function closeAppAndClearStorage(page: Page) {
  const {origin} = new URL(page.url());
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'local_storage,indexeddb',
  });
  expect((await page.context().storageState()).origins).toEqual([]);
}

test('acceptance 9: a capsule sealed for tomorrow notifies at 09:00 and becomes readable @exclusive', async ({
  page,
}) => {
  await openNewAccount(page);
  await sealForTomorrow(page, BODY);

  await setClock(getNextDeliveryMs() - 2 * MINUTE_MS);
  await expect(findText(page, 'Opens today')).toBeVisible();
  await expectNotifications(page, []);

  await setClock(getNextDeliveryMs());
  await expectNotifications(page, [/A letter has arrived.*9:00 AM/]);
  await tapNotification(page);
  await pressButton(page, 'Break the seal');

  await expect(findText(page, BODY)).toBeVisible();
  await expectNotifications(page, []);
});

test('10,000 characters with emoji open whole after local storage is wiped @exclusive', async ({
  page,
}) => {
  const body = 'Dear 🌙\né好🎉'.repeat(1000);
  const {uid} = await openNewAccount(page);
  await sealForTomorrow(page, body);

  await closeAppAndClearStorage(page);
  await setClock(getNextDeliveryMs());
  await openAppAs(page, uid);
  await pressButton(page, 'Open For tomorrow');
  await pressButton(page, 'Break the seal');

  expect(await findText(page, 'Dear 🌙').textContent()).toBe(body);
});

test('with notifications denied, the capsule appears on Home @exclusive', async ({
  page,
}) => {
  await openNewAccount(page);
  await setDevSetting(page, 'Notifications', 'denied');
  await sealForTomorrow(page, BODY);
  await openTab(page, 'Home');

  await setClock(getNextDeliveryMs());

  await expect(findText(page, 'A letter for you')).toBeVisible();
  await expectNotifications(page, []);
});

test('a capsule sealed on another phone arrives as a server push @exclusive', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page);
  const registration = page.waitForResponse(/registerPushDevice/);
  await pressButton(page, 'Remind me');
  await registration;
  await page.goto('about:blank');

  await seedCapsule(uid);
  await setClock(getNextDeliveryMs());
  await page.goto('/');

  await expectNotifications(page, [/A letter has arrived/]);
});

test('opening the app in a new zone moves delivery to 09:00 there', async ({
  page,
}) => {
  const {uid} = await seedAccount({timezone: 'America/Los_Angeles'});
  const {id, deliverOn} = await seedCapsule(uid, {deliveryDayOffset: 3});
  const reference = getReference(getCapsulePath(uid, id));

  await openAppAs(page, uid);

  await expect
    .poll(async () => (await reference.get()).get('dueAt').toMillis())
    .toBe(Date.parse(`${deliverOn}T09:00Z`));
});

test('a reflection reminder arrives at the chosen time and opens the reflection @exclusive', async ({
  page,
}) => {
  await openNewAccount(page, {status: 'active'});
  await pressButton(page, 'Settings');
  await pressButton(page, /^Reminders/);
  await page.getByRole('switch', {name: 'Evening reflection'}).click();
  await pressButton(page, /^Evening reflection time/);
  await page.locator('input[type=time]').fill('21:45');
  await pressButton(page, 'Done');
  await findText(page, 'at 9:45 PM').waitFor();

  await pressDevButton(page, 'Next notification');
  await expectNotifications(page, [/9:45 PM/]);
  await tapNotification(page);

  await expect(page.getByRole('textbox', {name: 'Your answer'})).toBeVisible();
});
