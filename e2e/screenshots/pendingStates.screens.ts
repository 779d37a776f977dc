import type {Page, Route} from '@playwright/test';

import {openCapsuleList} from '../support/capsules';
import {openLive} from '../support/catalog';
import {openTab, pressButton} from '../support/locators';
import {openNewAccount} from '../support/signIn';
import {test} from '../support/test';
import {captureScreen, captureWithText} from './captureScreen';

const ACCOUNT_TARGETS = /users/g;
const CONTENT_TARGETS =
  /sessions|reflections|capsules|program|ledger|messages|voiceClone|libraryItems|resetClips|liveEvents/g;

/** Calls `handleRoute` for each Firestore listen request whose body matches `targets`. */
function interceptListeners(
  page: Page,
  targets: RegExp,
  handleRoute: (route: Route, body: string) => unknown,
) {
  return page.route(/Firestore\/Listen\/channel/, route => {
    const body = route.request().postData() ?? '';
    return body.match(targets) ? handleRoute(route, body) : route.continue();
  });
}

function stallListeners(page: Page, targets: RegExp) {
  return interceptListeners(page, targets, () => {});
}

/** Renames the targets to a reserved id, which Firestore rejects. */
function failListeners(page: Page, targets: RegExp) {
  return interceptListeners(page, targets, (route, body) =>
    route.continue({postData: body.replace(targets, '__$&__')}),
  );
}

async function visitScreens(
  page: Page,
  captureState: (screenName: string) => Promise<void>,
) {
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
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Credit history');
  await captureState('credit-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Voice clone');
  await captureState('clone');
}

test('content is loading', async ({page}) => {
  await stallListeners(page, CONTENT_TARGETS);
  await openNewAccount(page, {status: 'active'});
  await visitScreens(page, async screenName => {
    await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
    await captureScreen(page, `${screenName}-loading`);
  });
});

test('content fails to load', async ({page}) => {
  await failListeners(page, CONTENT_TARGETS);
  await openNewAccount(page, {status: 'active'});
  await visitScreens(page, screenName =>
    captureWithText(page, 'didn’t load', `${screenName}-error`),
  );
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
