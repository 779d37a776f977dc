import type {Page} from '@playwright/test';

import {seedAccount} from '../../dev/seed/seedAccount';
import {seedCapsule} from '../../dev/seed/seedCapsule';
import {readDeviceStorage, readRows} from '../support/accountData';
import {fillLetter, openCapsuleList} from '../support/capsules';
import {setDevSetting} from '../support/devPanel';
import {
  findButton,
  findText,
  findTextbox,
  openTab,
  pressButton,
} from '../support/locators';
import {
  dropRequest,
  dropResponse,
  pressButtonTwice,
  submitWithFaults,
} from '../support/networkFaults';
import {openEnrolledAccount, readStreak} from '../support/practice';
import {openAppAs, openNewAccount} from '../support/signIn';
import {expect, test} from '../support/test';

const BODY = 'I hope you slept well.';

/** The queue has no retry button. It sends again on reconnecting. */
async function queueWithFaults(page: Page, url: RegExp, buttonName: string) {
  await dropRequest(page, url, () => pressButtonTwice(page, buttonName));
  await setDevSetting(page, 'Network', 'offline');
  await dropResponse(page, url, () => setDevSetting(page, 'Network', 'online'));
  await expect
    .poll(() => readDeviceStorage(page))
    .not.toContain('practiceQueue');
}

test('a new program gets one first session', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await openTab(page, 'Program');
  await pressButton(page, 'Choose your focus');

  await submitWithFaults(page, /startProgram/, {buttonName: 'Begin day 1'});
  await pressButton(page, 'Begin day 1');
  await pressButton(page, 'Day 1, today');
  await submitWithFaults(page, /draftProgramSession/, {
    buttonName: 'Prepare this week’s session',
  });

  await expect(findButton(page, 'Review the script')).toBeVisible();
  expect(await readRows(uid, 'sessions')).toMatchObject([{source: 'program'}]);
});

test('a program task counts once', async ({page}) => {
  const {uid} = await openEnrolledAccount(page, {dayNumber: 3});
  await openTab(page, 'Program');
  await pressButton(page, 'Day 3, today');
  await pressButton(page, 'Begin the practice');
  await pressButton(page, 'Pause');
  while (await findButton(page, 'Next line').isVisible()) {
    await pressButton(page, 'Next line');
  }

  await queueWithFaults(page, /completeProgramDay/, 'Finish');

  expect(await readStreak(uid)).toMatchObject({current: 3});
});

test('a reflection is stored once', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await pressButton(page, /^Evening reflection/);
  await findTextbox(page, 'Your answer').fill(BODY);

  await queueWithFaults(page, /saveReflection/, 'Save');

  expect(await readRows(uid, 'reflections')).toMatchObject([{answer: BODY}]);
});

test('a capsule is sealed once', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await openCapsuleList(page);
  await pressButton(page, 'Write a letter');
  await fillLetter(page, 'For tomorrow', BODY);
  await pressButton(page, 'Seal letter');

  await submitWithFaults(page, /sealCapsule/, {buttonName: 'Seal it'});
  await pressButton(page, 'Seal it');

  await expect(findText(page, 'Sealed and on its way')).toBeVisible();
  expect(await readRows(uid, 'capsules')).toHaveLength(1);
});

test('a capsule that the server has marked as opened still opens', async ({
  page,
}) => {
  const {uid} = await seedAccount();
  await seedCapsule(uid, {status: 'delivered', body: BODY});
  await openAppAs(page, uid);
  await pressButton(page, 'Open For tomorrow');

  await submitWithFaults(page, /openCapsule/, {buttonName: 'Break the seal'});
  await pressButton(page, 'Break the seal');

  await expect(findText(page, BODY)).toBeVisible();
});
