import type {Page} from '@playwright/test';
import {MINUTE_MS, SECOND_MS} from '@sotto/domain/time';
import {getFirestore} from 'firebase-admin/firestore';

import {seedAccount} from '../dev/seed/seedAccount';
import {getReference} from '../functions/src/platform/documents';
import {addSession} from './support/addSession';
import {addCatalogFiles, openLive, setLiveOffset} from './support/catalog';
import {pressDevButton, setDevSetting} from './support/devPanel';
import {findText, openTab, pressButton} from './support/locators';
import {expectAudioPlaying, findSessionRow} from './support/player';
import {openAppAs, openNewAccount} from './support/signIn';
import {expect, test} from './support/test';

test.beforeAll(() => addCatalogFiles());

// Otherwise every later test would download the resets and measure server time.
test.afterAll(async () => {
  const firestore = getFirestore();
  for (const collectionId of ['resetClips', 'liveSessions', 'liveEvents']) {
    await firestore.recursiveDelete(firestore.collection(collectionId));
  }
});

async function joinLiveSession(page: Page, minPositionSec: number) {
  await openLive(page);
  await pressButton(page, 'Join now');
  await expectAudioPlaying(page, 'voice', minPositionSec);
}

function skewDeviceClock(page: Page, clockErrorMs: number) {
  return page.addInitScript(errorMs => {
    const getSystemNow = Date.now;
    Date.now = () => getSystemNow() + errorMs;
  }, clockErrorMs);
}

/** The time, on the page's clock, at which its voice track was at position 0. */
function readTrackStartMs(page: Page) {
  return page
    .locator('audio[data-layer="voice"]')
    .evaluate(audio => Date.now() - Reflect.get(audio, 'currentTime') * 1000);
}

test('two listeners who join at different times hear the same moment and both count 2 @exclusive', async ({
  page,
  browser,
}) => {
  const clockErrorMs = 3 * MINUTE_MS;
  await setLiveOffset('evening', 60);
  await openNewAccount(page);
  await joinLiveSession(page, 60);

  const latePage = await browser.newPage();
  await skewDeviceClock(latePage, clockErrorMs);
  await openNewAccount(latePage);
  await joinLiveSession(latePage, 61);

  await expect(findText(page, '2 here now')).toBeVisible();
  await expect(findText(latePage, '2 here now')).toBeVisible();
  const gapMs =
    (await readTrackStartMs(latePage)) -
    clockErrorMs -
    (await readTrackStartMs(page));
  expect(Math.abs(gapMs)).toBeLessThan(SECOND_MS);
  await latePage.close();
});

test('a limited user plays a reset and a live session, but cannot download a library file @exclusive', async ({
  page,
}) => {
  await setLiveOffset('morning', 60);
  const audioRequest = page.waitForRequest(
    request =>
      request.method() === 'GET' && request.url().includes('path=resetClips'),
  );
  await openNewAccount(page, {status: 'none'});
  const resetRequest = await audioRequest;

  await pressButton(page, 'Reset');
  await expectAudioPlaying(page, 'voice');
  await pressButton(page, 'Close');
  await joinLiveSession(page, 60);

  const libraryItem = await getReference('libraryItems/kindling').get();
  const response = await page.request.get(resetRequest.url().split('?')[0], {
    params: {path: libraryItem.get('audioPath')},
    headers: {authorization: resetRequest.headers().authorization},
  });
  expect(await response.json()).toMatchObject({code: 'membership-required'});
});

test('the dev panel jumps to the next live session @exclusive', async ({
  page,
}) => {
  await setLiveOffset('morning', 3600);
  await openNewAccount(page);
  await openLive(page);

  await pressDevButton(page, 'Next live session');

  await expect(
    page.getByRole('timer', {name: /(Begins in|Live now), 0:/}),
  ).toBeVisible();
});

test('a member downloads a favourite and plays it after an offline start @exclusive', async ({
  page,
}) => {
  await openNewAccount(page);
  await openTab(page, 'Library');
  await pressButton(page, /^Kindling, Subliminal/);
  await page.getByRole('checkbox', {name: 'Favorite'}).click();
  await pressButton(page, 'Download');
  await expect(findText(page, 'Saved for offline listening')).toBeVisible();

  await setDevSetting(page, 'Network', 'offline');
  await page.reload();
  await openTab(page, 'Library');
  await page.getByRole('radio', {name: 'Favorites'}).click();
  await pressButton(page, /^Kindling.*Downloaded/);
  await pressButton(page, 'Play');

  await expectAudioPlaying(page, 'voice');
});

test('a row typed in the console appears in the Library @exclusive', async ({
  page,
}) => {
  const row = getReference('libraryItems/typed-in-the-console');
  await row.set({
    title: 'A minute of rest',
    voiceId: 'wren',
    script: 'Rest here a moment.',
  });

  await openNewAccount(page);
  await openTab(page, 'Library');

  await expect(findText(page, 'A minute of rest')).toBeVisible();
});

test('acceptance 12: an expired member gets the Paywall in the Library and can still play their own session @exclusive', async ({
  page,
}) => {
  const {uid} = await seedAccount({status: 'expired'});
  const {title} = await addSession(uid, {
    status: 'ready',
    script: [{line: 'Rest here a moment.'}],
  });
  await openAppAs(page, uid);

  await openTab(page, 'Library');
  await expect(page.getByRole('button', {name: 'Restore'})).toBeVisible();
  await pressButton(page, 'Skip');
  await expect(findText(page, 'Open the full library')).toBeVisible();

  await openTab(page, 'Sessions');
  await findSessionRow(page, title).click();
  await expectAudioPlaying(page, 'voice');
});
