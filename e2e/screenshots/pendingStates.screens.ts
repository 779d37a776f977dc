import type {Page} from '@playwright/test';

import {addSession} from '../support/addSession';
import {openCapsuleList} from '../support/capsules';
import {openLive} from '../support/catalog';
import {setDevSetting} from '../support/devPanel';
import {selectMenuItem} from '../support/guide';
import {findText, openTab, pressButton} from '../support/locators';
import {findSessionRow} from '../support/player';
import {openNewAccount} from '../support/signIn';
import {test} from '../support/test';
import {captureScreen, captureWithText} from './captureScreen';
import {
  addCapsuleNotification,
  tapCapsuleNotification,
} from './capsuleNotification';
import {failListeners, stallListeners} from './interceptListeners';

const ACCOUNT_TARGETS = /users/g;
const CONTENT_TARGETS =
  /sessions|scripts|reflections|capsules|program|ledger|conversations|voiceClone|libraryItems|resetClips|liveEvents/g;

const STATES = [
  {
    stateName: 'loading',
    network: 'online',
    interceptListeners: stallListeners,
    findIndicator: (page: Page) =>
      page.getByRole('progressbar', {name: 'Loading'}),
  },
  {
    stateName: 'error',
    network: 'online',
    interceptListeners: failListeners,
    findIndicator: (page: Page) => findText(page, 'didn’t load'),
  },
  {
    stateName: 'uncached',
    network: 'offline',
    interceptListeners: stallListeners,
    findIndicator: (page: Page) => findText(page, /back online|No connection/),
  },
];

type CaptureState = (screenName: string) => Promise<void>;

async function visitListScreens(page: Page, captureState: CaptureState) {
  for (const tabName of ['Home', 'Library', 'Sessions', 'Program', 'Journal']) {
    await openTab(page, tabName);
    await captureState(tabName.toLowerCase());
  }
  await openCapsuleList(page);
  await captureState('capsules');
  await openTab(page, 'Home');
  await openLive(page);
  await captureState('live');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reset');
  await captureState('reset');
  await pressButton(page, 'Close');
  await pressButton(page, 'Guide');
  await captureState('guide');
  await selectMenuItem(page, 'Past conversations');
  await captureState('guide-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Credit history');
  await captureState('credit-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Voice clone');
  await captureState('clone');
}

async function visitItemScreens(page: Page, captureState: CaptureState) {
  await findSessionRow(page, 'A draft').click();
  await captureState('review');
  await pressButton(page, 'Back');
  await findSessionRow(page, 'A render').click();
  await captureState('detail');
  await pressButton(page, 'Back');
  await pressButton(page, 'Options for A render');
  await pressButton(page, 'View script');
  await captureState('sessions-script');
  await pressButton(page, 'Back');
  await tapCapsuleNotification(page);
  await captureState('capsule');
}

for (const {stateName, network, interceptListeners, findIndicator} of STATES) {
  const captureState = async (page: Page, screenName: string) => {
    await findIndicator(page).waitFor();
    await captureScreen(page, `${screenName}-${stateName}`);
  };

  test(`lists: ${stateName}`, async ({page}) => {
    await interceptListeners(page, CONTENT_TARGETS);
    await openNewAccount(page, {status: 'active'});
    await openTab(page, 'Home');
    await setDevSetting(page, 'Network', network);
    await visitListScreens(page, screenName => captureState(page, screenName));
  });

  test(`items: ${stateName}`, async ({page}) => {
    await addCapsuleNotification(page);
    const {uid} = await openNewAccount(page);
    await addSession(uid, {title: 'A draft'});
    await addSession(uid, {title: 'A render', status: 'failed'});
    await openTab(page, 'Sessions');
    await findSessionRow(page, 'A render').waitFor();
    await interceptListeners(page, CONTENT_TARGETS);
    await setDevSetting(page, 'Network', network);
    await visitItemScreens(page, screenName => captureState(page, screenName));
  });
}

test('loading takes over ten seconds', async ({page}) => {
  await stallListeners(page, CONTENT_TARGETS);
  await openNewAccount(page);
  await openTab(page, 'Sessions');
  await captureWithText(page, 'longer than usual', 'sessions-slow');
});

test('the account is loading', async ({page}) => {
  await stallListeners(page, ACCOUNT_TARGETS);
  await openNewAccount(page);
  await captureWithText(page, 'Sotto', 'account-loading');
});

test('the account fails to load', async ({page}) => {
  await failListeners(page, ACCOUNT_TARGETS);
  await openNewAccount(page);
  await captureWithText(page, 'didn’t load', 'account-error');
});

// React logs the error, which the `page` fixture would report.
test('a screen crashes', async ({context}) => {
  const page = await context.newPage();
  await openNewAccount(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Focus');
  await page.getByRole('textbox').click();
  // The character counter calls this method when it renders.
  await page.evaluate(() =>
    Reflect.set(Number.prototype, 'toLocaleString', null),
  );
  await page.keyboard.type('.');
  await captureWithText(page, 'ran into a problem', 'crash');
});
