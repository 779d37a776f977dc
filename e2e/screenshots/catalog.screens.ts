import {getStatePath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';
import type {Page} from '@playwright/test';

import {addCatalogFiles, openLive, setLiveOffset} from '../support/catalog';
import {setDevSetting} from '../support/devPanel';
import {findText, openTab, pressButton} from '../support/locators';
import {expectAudioPlaying} from '../support/player';
import {openNewAccount} from '../support/signIn';
import {expect, test} from '../support/test';
import {captureScreen, captureWithText} from './captureScreen';

const LIBRARY_IDS = [
  'after-i-lost-my-patience',
  'kindling',
  'easy-in-company',
  'on-my-own-side',
  'the-garden-gate',
  'the-jar-of-river-water',
  'the-reading-room',
];
const RESET_IDS = [
  'in-pencil',
  'cool-the-soup',
  'count-the-corners',
  'before-you-send-it',
  'open-the-blinds',
  'the-office-is-closed',
];

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', {name}).click();
}

// Each test starts on an empty catalog, whatever earlier tests have published.
test.beforeEach(async () => {
  const firestore = getFirestore();
  for (const collectionId of ['libraryItems', 'resetClips', 'liveEvents']) {
    await firestore.recursiveDelete(firestore.collection(collectionId));
  }
});

test('catalog: locked', async ({page}) => {
  await openNewAccount(page, {status: 'none'});
  await openTab(page, 'Library');
  await pressButton(page, 'Skip');
  await captureWithText(page, 'Open the full library', 'library-locked');
});

test('catalog: Reset', async ({page}) => {
  await openNewAccount(page);
  await pressButton(page, 'Reset');
  await captureWithText(page, 'No resets yet', 'reset-empty');
  await addCatalogFiles(RESET_IDS.map(id => `resets/${id}.txt`));
  await captureWithText(page, 'Can’t sleep', 'reset-idle');

  await selectOption(page, 'Doubt');
  await expectAudioPlaying(page, 'voice', 3);
  await captureScreen(page, 'reset-playing');
  await pressButton(page, 'Pause');
  await captureWithText(page, 'Paused', 'reset-paused');
  await pressButton(page, 'Play');
  await page
    .locator('audio[data-layer="voice"]')
    .evaluate(audio => Reflect.set(audio, 'currentTime', 44));
  await captureWithText(page, 'Stay a moment', 'reset-done');

  await pressButton(page, 'Another one');
  await expectAudioPlaying(page, 'voice');
  await pressButton(page, 'Close');
  await captureScreen(page, 'home-playing');
  await pressButton(page, /^Open the player/);
  await captureScreen(page, 'player-reset');
});

test('catalog: Live', async ({page}) => {
  await setLiveOffset('evening', -45 * 60);
  await openNewAccount(page);
  await openLive(page);
  await captureWithText(page, 'Nothing scheduled yet', 'live-empty');
  await addCatalogFiles([
    'live/the-first-move.txt',
    'live/coming-in-to-roost.txt',
    'live/bread-rising.txt',
  ]);
  await captureWithText(page, 'Begins in', 'live-upcoming');

  await setLiveOffset('evening', -5 * 60);
  await expect(findText(page, '1 here now')).toBeVisible();
  await captureWithText(page, 'starts by itself', 'live-waiting');
  await setLiveOffset('evening', 30);
  await captureWithText(page, /^Leave$/, 'live-joined');
  await pressButton(page, 'Back');
  await pressButton(page, /^Open the player/);
  await captureScreen(page, 'player-live');
  await pressButton(page, 'Collapse');
  await openLive(page);
  await pressButton(page, 'Leave');
  await captureWithText(page, 'Join now', 'live-in-progress');
  await setDevSetting(page, 'Network', 'offline');
  await captureWithText(page, 'Reconnect to join', 'live-offline');
  await setLiveOffset('morning', 15 * 60);
  await expect(page.getByRole('timer', {name: 'Ended'})).toBeVisible();
  await setDevSetting(page, 'Network', 'online');
  await captureScreen(page, 'live-ended');
});

test('catalog: Library', async ({page}) => {
  test.slow(true, 'The first run renders every item.');
  const {uid} = await openNewAccount(page);
  await openTab(page, 'Library');
  await captureWithText(page, 'Nothing here yet', 'library-empty');
  // One request for all of them could outlast the timeout of fetch.
  for (const id of LIBRARY_IDS) {
    await addCatalogFiles([`library/${id}.txt`]);
  }
  await captureWithText(page, 'New this month', 'library-browse');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 520);
  await captureScreen(page, 'library-scrolled');

  await selectOption(page, 'Favorites');
  await captureWithText(page, 'No favorites yet', 'library-no-favourites');
  await selectOption(page, 'Subliminal');
  await page.getByRole('checkbox', {name: 'Kindling'}).click();
  await captureScreen(page, 'library-filtered');
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('volcano');
  await captureWithText(page, 'Nothing matches', 'library-no-results');
  await page.getByRole('textbox').fill('river');
  await captureScreen(page, 'library-search');

  await pressButton(page, /^The jar of river water/);
  await captureWithText(page, 'undisturbed', 'library-item');
  await setDevSetting(page, 'Network', 'offline');
  await captureWithText(page, 'Not downloaded', 'library-item-offline');
  await setDevSetting(page, 'Network', 'online');
  await page.route(/downloadAudio/, route => route.abort());
  await pressButton(page, 'Download');
  await captureWithText(
    page,
    'was interrupted',
    'library-item-download-failed',
  );
  await page.unrouteAll();
  await pressButton(page, 'Download');
  await pressButton(page, 'Remove download');
  await captureWithText(page, 'Remove this download?', 'library-item-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Play');
  await expectAudioPlaying(page, 'voice', 3);
  await captureScreen(page, 'player-library');
  await pressButton(page, 'Collapse');
  await captureWithText(page, 'min left', 'library-item-playing');
  await getFirestore().doc('libraryItems/the-jar-of-river-water').delete();
  await captureWithText(page, 'No longer here', 'library-item-missing');
  await getFirestore().doc(getStatePath(uid, 'entitlement')).delete();
  await captureWithText(page, 'Open the full library', 'library-item-locked');
});
