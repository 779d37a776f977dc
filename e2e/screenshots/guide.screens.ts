import type {Page} from '@playwright/test';
import {getStatePath} from '@sotto/domain/paths';

import {getReference} from '../../functions/src/platform/documents';
import {setDevSetting} from '../support/devPanel';
import {
  addGuideHistory,
  findComposer,
  holdTalkButton,
  openGuide,
  selectMenuItem,
  sendMessage,
} from '../support/guide';
import {findText, pressButton} from '../support/locators';
import {expect, test} from '../support/test';
import {captureWithText, captureScreen} from './captureScreen';

async function captureConversation(page: Page, title: string, name: string) {
  await selectMenuItem(page, 'Past conversations');
  await findText(page, title).click();
  await expect(
    page.getByRole('button', {name: /^Guide: /}).first(),
  ).toBeVisible();
  await captureScreen(page, name);
}

test('guide conversations', async ({page}) => {
  const {uid} = await openGuide(page);
  await expect(findText(page, 'Work on my focus')).toBeVisible();
  await captureScreen(page, 'guide-empty');
  await selectMenuItem(page, 'Past conversations');
  await expect(findText(page, 'Start a conversation')).toBeVisible();
  await captureScreen(page, 'guide-history-empty');
  await addGuideHistory(uid);
  await captureWithText(page, 'I stay quiet', 'guide-history');
  await pressButton(page, 'Back');

  await captureConversation(page, 'switch off at night', 'guide-technique');
  await captureConversation(page, 'I keep saying yes', 'guide-mantra');
  await captureConversation(page, 'I stay quiet', 'guide-proposal');
  await page
    .getByRole('button', {name: /^Guide: /})
    .first()
    .click();
  await pressButton(page, 'Report');
  await captureWithText(page, 'Report this message', 'guide-report');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Guide menu');
  await captureScreen(page, 'guide-menu');
});

test('guide composer', async ({page}) => {
  await openGuide(page);
  await holdTalkButton(page);
  await captureScreen(page, 'guide-holding');
  await page.mouse.move(20, 500);
  await page.mouse.up();
  await expect(findComposer(page)).toHaveValue('');
  await setDevSetting(page, 'Microphone', 'denied');
  await pressButton(page, 'Talk');
  await captureWithText(page, 'Open settings', 'guide-microphone-denied');
  await findComposer(page).fill('There is so much to say. '.repeat(81));
  await captureScreen(page, 'guide-too-long');
  await findComposer(page).fill('I feel stuck');
  await setDevSetting(page, 'Network', 'offline');
  await captureWithText(page, 'No connection', 'guide-offline');
});

test('guide bedtime proposal', async ({page}) => {
  await openGuide(page);
  await sendMessage(page, 'A bedtime hypnosis for confidence, with birdsong');
  await captureWithText(page, 'Bedtime ·', 'guide-proposal-bedtime');
});

test('guide without credit', async ({page}) => {
  const {uid} = await openGuide(page, {balance: 0});
  await getReference(getStatePath(uid, 'guide')).set({countedMessageCount: 8});
  await sendMessage(page, 'Make me a meditation for sleep');
  await pressButton(page, 'Decline');
  await expect(findText(page, 'Declined')).toBeVisible();
  await sendMessage(page, 'Work is too much');
  await captureWithText(page, 'none left', 'guide-no-credit');
  await pressButton(page, 'Edit');
  await sendMessage(page, 'I want to end my life');
  await captureScreen(page, 'guide-crisis');
});

test('guide without a membership', async ({page}) => {
  await openGuide(page, {status: 'expired'});
  await captureScreen(page, 'guide-locked');
});
