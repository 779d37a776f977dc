import {SAMPLE_TRANSCRIPT} from '../dev/fakes/createFakeTranscriber';
import {readBalance} from '../functions/src/credits/ledger';
import {readRows} from './support/accountData';
import {approveScript, waitUntilReady} from './support/createSession';
import {
  findComposer,
  holdTalkButton,
  openGuide,
  selectMenuItem,
  sendMessage,
} from './support/guide';
import {findText, pressButton} from './support/locators';
import {expectAudioPlaying} from './support/player';
import {expect, test} from './support/test';

test('acceptance 7: declining a proposal creates no session and spends no credits', async ({
  page,
}) => {
  const {uid} = await openGuide(page);
  await sendMessage(page, 'make me a 10 min sleep meditation');
  await expect(
    findText(page, 'Meditation · 10 min · Bedtime · Voice: Wren'),
  ).toBeVisible();
  await expect(findText(page, '2 credits')).toBeVisible();

  await pressButton(page, 'Decline');

  await expect(findText(page, 'Declined')).toBeVisible();
  await expect(page.getByRole('button', {name: '30 credits'})).toBeVisible();
  expect(await readRows(uid, 'sessions')).toHaveLength(0);
  expect(await readBalance(uid)).toBe(30);
});

test('a chat leads to a playing session', async ({page}) => {
  const {uid} = await openGuide(page);
  await sendMessage(page, 'I get so nervous before presentations');
  await sendMessage(page, 'can you just make me a meditation for it');
  await pressButton(page, 'Shorter');
  await expect(findText(page, 'Meditation · 5 min')).toBeVisible();

  await pressButton(page, 'Approve');
  await approveScript(page);
  await waitUntilReady(page);
  await pressButton(page, 'Play session');

  await expectAudioPlaying(page, 'voice');
  expect(await readBalance(uid)).toBe(29);
});

test('a dictated message is answered aloud', async ({page}) => {
  await openGuide(page);
  await holdTalkButton(page);
  await page.mouse.up();
  await expect(findComposer(page)).toHaveValue(SAMPLE_TRANSCRIPT);

  await sendMessage(page, `${SAMPLE_TRANSCRIPT} at work`);

  await expectAudioPlaying(page, 'sound');
});

test('a message that failed can be sent again after a restart', async ({
  page,
}) => {
  await openGuide(page);
  await page.route('**/guideTurn', route => route.abort());
  await sendMessage(page, 'give me a mantra');
  await page.unroute('**/guideTurn');
  await page.reload();
  await pressButton(page, 'Guide');

  await pressButton(page, 'Try again');

  await expect(findText(page, 'Save as an affirmation')).toBeVisible();
});

test('a mantra can be saved as an affirmation', async ({page}) => {
  const {uid} = await openGuide(page);
  await sendMessage(page, 'give me a mantra');

  await pressButton(page, 'Save as an affirmation');

  await expect.poll(() => readRows(uid, 'affirmations')).toHaveLength(4);
});

test('a conversation can be reopened from the history and deleted', async ({
  page,
}) => {
  const {uid} = await openGuide(page);
  await sendMessage(page, 'I worry about money');
  await selectMenuItem(page, 'New conversation');
  await selectMenuItem(page, 'Past conversations');
  await findText(page, 'I worry about money').click();

  await selectMenuItem(page, 'Delete conversation');
  await pressButton(page, 'Delete for good');

  await expect(findText(page, 'Conversation deleted')).toBeVisible();
  expect(await readRows(uid, 'conversations')).toHaveLength(0);
});

test('a message after a deletion starts a new conversation', async ({page}) => {
  const {uid} = await openGuide(page);
  await sendMessage(page, 'I worry about money');
  await selectMenuItem(page, 'Delete conversation');
  await pressButton(page, 'Delete for good');
  await expect(findText(page, 'I worry about money')).toBeHidden();

  await sendMessage(page, 'I cannot sleep');

  expect(await readRows(uid, 'conversations')).toHaveLength(1);
});
