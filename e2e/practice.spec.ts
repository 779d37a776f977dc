import type {Page} from '@playwright/test';
import {getEveningPrompt} from '@sotto/content/eveningPrompts';
import {addDays, getEpochMs, getLocalDate} from '@sotto/domain/time';

import {updateServerSettings} from '../dev/functions/serverSettings';
import {readRows} from './support/accountData';
import {setDevSetting} from './support/devPanel';
import {findText, openTab, pressButton} from './support/locators';
import {readStreak, saveAnswer} from './support/practice';
import {openNewAccount} from './support/signIn';
import {expect, test} from './support/test';

const FIRST_DATE = getLocalDate(Date.now(), 'UTC');

/** Runs no schedule, and returns once Home shows the new date's prompt. */
async function setClockToEvening(page: Page, dayIndex: number) {
  const date = addDays(FIRST_DATE, dayIndex);
  await updateServerSettings({
    clockOffsetMs: getEpochMs(date, '21:00', 'UTC') - Date.now(),
  });
  await expect(findText(page, getEveningPrompt(date))).toBeVisible();
}

async function writeEveningReflection(page: Page, answer: string) {
  await pressButton(page, /^Evening reflection/);
  await saveAnswer(page, answer);
  await pressButton(page, 'Done');
}

test('acceptance 10: a streak of 3 shows 0 after a skipped day @exclusive', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page, {status: 'active'});
  for (const dayIndex of [1, 2, 3]) {
    await setClockToEvening(page, dayIndex);
    await writeEveningReflection(page, 'I asked my question.');
  }
  await expect.poll(() => readStreak(uid)).toMatchObject({current: 3});
  await setClockToEvening(page, 4);
  await expect(findText(page, '3-day streak')).toBeVisible();

  await setClockToEvening(page, 5);

  await pressButton(page, 'Start a streak');
  await expect(page.getByLabel('Best streak: 3')).toBeVisible();
});

test('a reflection written offline survives a restart and syncs once', async ({
  page,
}) => {
  const answer = 'Written in a tunnel 🌙';
  const {uid} = await openNewAccount(page);
  await findText(page, 'Evening reflection').waitFor();
  await setDevSetting(page, 'Network', 'offline');
  await writeEveningReflection(page, answer);
  await page.reload();
  await openTab(page, 'Journal');
  await expect(findText(page, 'Waiting to sync')).toBeVisible();

  await setDevSetting(page, 'Network', 'online');

  await expect(findText(page, 'Waiting to sync')).toBeHidden();
  await expect(findText(page, answer)).toBeVisible();
  expect(await readRows(uid, 'reflections')).toMatchObject([{answer}]);
  expect(await readStreak(uid)).toMatchObject({current: 1});
});

test('a new program leads to the script of its first session', async ({
  page,
}) => {
  await openNewAccount(page);
  await openTab(page, 'Program');
  await pressButton(page, 'Choose your focus');
  await pressButton(page, 'Begin day 1');
  await pressButton(page, 'Day 1, today');

  await pressButton(page, 'Prepare this week’s session');

  await expect(findText(page, 'Week 1: Arriving')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Approve/})).toBeEnabled();
});
