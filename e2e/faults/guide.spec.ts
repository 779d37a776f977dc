import type {Page} from '@playwright/test';

import {readBalance} from '../../functions/src/credits/ledger';
import {getCollection, readRows} from '../support/accountData';
import {
  findComposer,
  openGuide,
  selectMenuItem,
  sendMessage,
} from '../support/guide';
import {findButton, findText, pressButton} from '../support/locators';
import {submitWithFaults} from '../support/networkFaults';
import {expect, test} from '../support/test';

async function openProposal(page: Page) {
  const {uid} = await openGuide(page);
  await sendMessage(page, 'make me a 10 min sleep meditation');
  return uid;
}

test('a tenth message is stored and debited once', async ({page}) => {
  const text = 'I worry about money';
  const {uid} = await openGuide(page);
  await getCollection(uid, 'state').doc('guide').set({countedMessageCount: 9});
  await findComposer(page).fill(text);

  await submitWithFaults(page, /guideTurn/, {
    buttonName: 'Send',
    retryButtonName: 'Try again',
  });

  await expect(findButton(page, /^Guide: /)).toHaveCount(1);
  await expect(page.getByLabel(`You: ${text}`)).toHaveCount(1);
  expect(await readBalance(uid)).toBe(29);
});

test('approving a proposal makes one draft', async ({page}) => {
  const uid = await openProposal(page);

  await submitWithFaults(page, /approveProposal/, {buttonName: 'Approve'});
  await pressButton(page, /Approved/);

  await expect(findButton(page, 'Review the script')).toBeVisible();
  expect(await readRows(uid, 'sessions')).toMatchObject([{status: 'draft'}]);
});

test('declining a proposal gets one reply', async ({page}) => {
  await openProposal(page);

  await submitWithFaults(page, /declineProposal/, {buttonName: 'Decline'});

  await expect(findText(page, 'Declined')).toBeVisible();
  await expect(findButton(page, /^Guide: /)).toHaveCount(2);
});

test('a report is stored once, with its comment', async ({page}) => {
  const comment = 'I asked for something else.';
  const uid = await openProposal(page);
  await pressButton(page, /^Guide: /);
  await pressButton(page, 'Report');
  await page.getByRole('radio', {name: 'Wrong or off topic'}).click();
  await page.getByRole('textbox', {name: 'Anything to add?'}).fill(comment);

  await submitWithFaults(page, /reportContent/, {buttonName: 'Send report'});
  await pressButton(page, 'Send report');

  await expect(findText(page, 'Report sent')).toBeVisible();
  expect(await readRows(uid, 'reports')).toMatchObject([{comment}]);
});

test('a deleted conversation leaves the screen', async ({page}) => {
  const uid = await openProposal(page);
  await selectMenuItem(page, 'Delete conversation');

  await submitWithFaults(page, /deleteConversation/, {
    buttonName: 'Delete for good',
  });

  await expect(findText(page, 'What’s on your mind?')).toBeVisible();
  expect(await readRows(uid, 'conversations')).toEqual([]);
});
