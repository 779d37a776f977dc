import type {Page} from '@playwright/test';
import {getSessionPath} from '@sotto/domain/sessions';
import {getFirestore} from 'firebase-admin/firestore';

import {BROWSER_TEST_PORTS} from '../dev/launcher/ports';
import {seedAccount} from '../dev/seed/seedAccount';
import type {SessionSeed} from '../dev/seed/seedSession';
import {addSession} from './support/addSession';
import {setDevSetting} from './support/devPanel';
import {findText, openTab, pressButton} from './support/locators';
import {
  expectAudioPlaying,
  findSessionRow,
  pressScrubBar,
} from './support/player';
import {openAppAs} from './support/signIn';
import {expect, test} from './support/test';

const TITLE = 'Patient mornings';

async function openDownloadedSession(page: Page, seed: SessionSeed = {}) {
  const {uid} = await seedAccount();
  const session = await addSession(uid, {
    status: 'ready',
    title: TITLE,
    ...seed,
  });
  await openAppAs(page, uid);
  await openTab(page, 'Sessions');
  await expect(findSessionRow(page, TITLE)).toContainText('Downloaded');
  return getFirestore().doc(getSessionPath(uid, session.id));
}

/** Leaves only the server of the app's own code reachable. */
function blockEmulators(page: Page) {
  return page.route(
    url =>
      url.protocol === 'http:' &&
      Number(url.port) !== BROWSER_TEST_PORTS.preview,
    route => route.abort('internetdisconnected'),
  );
}

test('acceptance 11: a downloaded session plays offline, and Create shows the offline banner', async ({
  page,
}) => {
  await openDownloadedSession(page);
  await setDevSetting(page, 'Network', 'offline');
  await blockEmulators(page);
  await page.reload();

  await openTab(page, 'Sessions');
  await pressButton(page, `Options for ${TITLE}`);
  await pressButton(page, 'View script');
  await expect(
    findText(page, 'Nothing needs an answer right now.'),
  ).toBeVisible();
  await pressButton(page, 'Play session');
  await expectAudioPlaying(page, 'voice');

  await pressButton(page, 'Collapse');
  await pressButton(page, 'Back');
  await pressButton(page, 'New session');
  await expect(page.getByRole('button', {name: 'Continue'})).toBeDisabled();
  await expect(findText(page, 'You’re offline')).toBeVisible();
});

test('both layers keep playing after navigating back, with a visible control', async ({
  page,
}) => {
  await openDownloadedSession(page);
  await findSessionRow(page, TITLE).click();
  await expectAudioPlaying(page, 'voice');
  await pressScrubBar(page, 0.5);

  await pressButton(page, 'Collapse');

  await expect(
    page.getByRole('button', {name: `Open the player: ${TITLE}`}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Pause'})).toBeVisible();
  await expectAudioPlaying(page, 'voice', 140);
  await expectAudioPlaying(page, 'sound');
});

test('tapping ratings given offline are kept with the session after reconnecting', async ({
  page,
}) => {
  await openDownloadedSession(page, {modality: 'eft'});
  await setDevSetting(page, 'Network', 'offline');
  await findSessionRow(page, TITLE).click();
  await page.getByRole('radio', {name: '7 out of 10'}).click();
  await pressButton(page, 'Start tapping');
  await pressScrubBar(page, 1);
  await page.getByRole('radio', {name: '3 out of 10'}).click();
  await pressButton(page, 'Done');

  await setDevSetting(page, 'Network', 'online');

  await expect(findSessionRow(page, TITLE)).toContainText('From 7 to 3');
});

test('a session can be renamed and then deleted', async ({page}) => {
  await openDownloadedSession(page);

  await pressButton(page, `Options for ${TITLE}`);
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', {name: 'Title'}).fill('  Slow   starts ');
  await pressButton(page, 'Save');
  await pressButton(page, 'Options for Slow starts');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete session');

  await expect(findText(page, 'Start with your own words')).toBeVisible();
});

test('a session that is deleted on another device leaves this one', async ({
  page,
}) => {
  const sessionReference = await openDownloadedSession(page);
  await findSessionRow(page, TITLE).click();
  await expectAudioPlaying(page, 'voice');

  await sessionReference.delete();

  await expect(findText(page, 'Nothing is playing right now.')).toBeVisible();
});
