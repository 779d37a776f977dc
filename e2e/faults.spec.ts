import type {Page, Route} from '@playwright/test';
import {getUserPath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';

import {seedAccount} from '../dev/seed/seedAccount';
import {addSession} from './support/addSession';
import {
  approveScript,
  editLine,
  findLine,
  waitUntilReady,
} from './support/createSession';
import {setDevSetting} from './support/devPanel';
import {findText, openTab, pressButton} from './support/locators';
import {
  countPlayingLayers,
  expectAudioPlaying,
  findSessionRow,
} from './support/player';
import {openNewAccount} from './support/signIn';
import {
  findTextbox,
  requestMailedCode,
  submitBirthDate,
} from './support/signUp';
import {expect, test} from './support/test';

const TITLE = 'Patient mornings';
const PRIVATE_TEXT = 'I have all the time I need.';
const APPROVE_URL = '**/approveSession';

function getCollection(uid: string, collectionId: string) {
  return getFirestore().collection(getUserPath(uid, collectionId));
}

async function listDebits(uid: string) {
  const {docs} = await getCollection(uid, 'ledger')
    .where('reason', '==', 'session')
    .get();
  return docs.map(entry => entry.get('delta'));
}

async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState());
}

async function openSession(page: Page, status: 'draft' | 'ready') {
  const {uid} = await openNewAccount(page);
  await addSession(uid, {status, title: TITLE});
  await openTab(page, 'Sessions');
  await findSessionRow(page, TITLE).click();
  return uid;
}

async function switchToNewAccount(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  const {email} = await seedAccount();
  await submitBirthDate(page);
  const code = await requestMailedCode(page, email);
  await findTextbox(page, '6-digit code').fill(code);
}

test('the next account on a device gets nothing of the previous one', async ({
  page,
}) => {
  const previousUid = await openSession(page, 'ready');
  await expectAudioPlaying(page, 'voice');
  await pressButton(page, 'Collapse');
  await openTab(page, 'Home');
  await pressButton(page, /^Evening reflection/);
  await findTextbox(page, 'Your answer').fill(PRIVATE_TEXT);
  await pressButton(page, 'Back');

  await switchToNewAccount(page);

  await pressButton(page, /^Evening reflection/);
  await expect(findTextbox(page, 'Your answer')).toBeEmpty();
  await expect(page.getByText(TITLE)).toHaveCount(0);
  expect(await countPlayingLayers(page)).toBe(0);
  expect(await readDeviceStorage(page)).not.toContain(previousUid);
});

test('an Approve that does not reach the server keeps the edit, and its retry debits once', async ({
  page,
}) => {
  const uid = await openSession(page, 'draft');
  await editLine(page, 2, PRIVATE_TEXT);
  await page.route(APPROVE_URL, route => route.abort('connectionreset'), {
    times: 1,
  });
  await approveScript(page);
  await expect(findText(page, 'We couldn’t reach Sotto')).toBeVisible();
  await expect(findLine(page, 2)).toContainText(PRIVATE_TEXT);

  await approveScript(page);

  await waitUntilReady(page);
  expect(await listDebits(uid)).toEqual([-1]);
});

test('an Approve whose response is lost continues on reconnecting, with one debit', async ({
  page,
}) => {
  const uid = await openSession(page, 'draft');
  const heldRoute = new Promise<Route>(resolve => {
    page.route(APPROVE_URL, resolve);
  });
  await approveScript(page);
  const route = await heldRoute;
  await setDevSetting(page, 'Network', 'offline');
  await route.fetch();
  await route.abort('connectionreset');

  await setDevSetting(page, 'Network', 'online');

  await waitUntilReady(page);
  expect(await listDebits(uid)).toEqual([-1]);
});

test('the oldest of 61 downloads leaves the device after it is deleted elsewhere', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page);
  const {id, ...fields} = await addSession(uid, {
    status: 'ready',
    title: TITLE,
  });
  const sessions = getCollection(uid, 'sessions');
  await expect.poll(() => readDeviceStorage(page)).toContain(TITLE);
  for (let copyNumber = 1; copyNumber <= 60; copyNumber++) {
    const title = `Copy ${copyNumber}`;
    await sessions.add({
      ...fields,
      title,
      createdAt: new Date(fields.createdAt + copyNumber),
    });
    // A session is saved only while it is among the newest 20.
    if (copyNumber % 20 === 0) {
      await expect.poll(() => readDeviceStorage(page)).toContain(title);
    }
  }
  await setDevSetting(page, 'Network', 'offline');

  await sessions.doc(id).delete();
  await setDevSetting(page, 'Network', 'online');

  await expect.poll(() => readDeviceStorage(page)).not.toContain(TITLE);
});
