import type {Page} from '@playwright/test';

import {seedAccount} from '../../dev/seed/seedAccount';
import type {SessionSeed} from '../../dev/seed/seedSession';
import {readBalance} from '../../functions/src/credits/ledger';
import {readRows} from '../support/accountData';
import {addSession} from '../support/addSession';
import {
  editLine,
  findLine,
  selectModality,
  waitUntilReady,
} from '../support/createSession';
import {findText, findTextbox, openTab, pressButton} from '../support/locators';
import {
  dropRequest,
  runOffline,
  submitWithFaults,
} from '../support/networkFaults';
import {findSessionRow} from '../support/player';
import {openAppAs, openNewAccount} from '../support/signIn';
import {SAMPLE_FOCUS} from '../support/signUp';
import {expect, test} from '../support/test';

const TITLE = 'Patient mornings';
const EDITED_LINE = 'I have all the time I need.';

async function openSessionList(page: Page, seed: SessionSeed = {}) {
  const {uid} = await seedAccount();
  await addSession(uid, {title: TITLE, ...seed});
  await openAppAs(page, uid);
  await openTab(page, 'Sessions');
  return uid;
}

async function openEditedDraft(page: Page) {
  const uid = await openSessionList(page);
  await findSessionRow(page, TITLE).click();
  await editLine(page, 2, EDITED_LINE);
  return uid;
}

test('Create writes one draft', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await selectModality(page, 'meditation');
  await findTextbox(page, 'Your intention').fill(SAMPLE_FOCUS);

  await submitWithFaults(page, /analyzeIntention/, {buttonName: 'Continue'});
  await pressButton(page, 'Continue');
  await pressButton(page, 'That’s right');
  await submitWithFaults(page, /generateScript/, {
    buttonName: 'Write my script',
  });
  await pressButton(page, 'Write my script');

  await expect(findLine(page, 1)).toBeVisible();
  expect(await readRows(uid, 'sessions')).toMatchObject([
    {intention: SAMPLE_FOCUS},
  ]);
});

test('regenerating shows the script that the server has', async ({page}) => {
  const uid = await openSessionList(page);
  await findSessionRow(page, TITLE).click();

  await submitWithFaults(page, /generateScript/, {
    buttonName: 'Write a new script',
  });

  const [{script}] = await readRows(uid, 'scripts');
  await expect(findLine(page, 1)).toHaveAccessibleName(
    new RegExp(script[0].line.replace(/\W/g, '.')),
  );
});

test('Approve voices the edited script with one debit', async ({page}) => {
  const uid = await openEditedDraft(page);

  await submitWithFaults(page, /approveSession/, {buttonName: /^Approve · /});

  await waitUntilReady(page);
  const [{script}] = await readRows(uid, 'scripts');
  expect(script[1].line).toBe(EDITED_LINE);
  expect(await readBalance(uid)).toBe(29);
});

test('an edit that did not reach the server is there on returning', async ({
  page,
}) => {
  await openEditedDraft(page);

  await dropRequest(page, /updateDraft/, () => pressButton(page, 'Back'));
  await findSessionRow(page, TITLE).click();

  await expect(findLine(page, 2)).toContainText(EDITED_LINE);
});

test('a failed download completes on reconnecting', async ({page}) => {
  await dropRequest(page, /downloadAudio.*sessions/, () =>
    openSessionList(page, {status: 'ready', script: [{line: EDITED_LINE}]}),
  );

  await runOffline(page, () =>
    expect(findSessionRow(page, TITLE)).toContainText('interrupted'),
  );

  await expect(findSessionRow(page, TITLE)).toContainText('Downloaded');
});

test('"Edit as a new draft" makes one copy', async ({page}) => {
  const uid = await openSessionList(page, {status: 'failed'});
  await pressButton(page, `Options for ${TITLE}`);
  await pressButton(page, 'Edit as a new draft');

  await submitWithFaults(page, /copySession/, {buttonName: 'Make a draft'});
  await pressButton(page, 'Make a draft');

  await expect(findLine(page, 1)).toBeVisible();
  expect(await readRows(uid, 'sessions')).toHaveLength(2);
});

test('a repeated deletion of a session succeeds', async ({page}) => {
  const uid = await openSessionList(page);
  await pressButton(page, `Options for ${TITLE}`);
  await pressButton(page, 'Delete');

  await submitWithFaults(page, /deleteSession/, {buttonName: 'Delete session'});
  await pressButton(page, 'Delete session');

  await expect(findText(page, 'Session deleted')).toBeVisible();
  expect(await readRows(uid, 'sessions')).toEqual([]);
});
