import {addSession} from '../support/addSession';
import type {Page} from '@playwright/test';
import {getStatePath, getUserPath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';

import {
  approveScript,
  editLine,
  findLine,
  openSoundStep,
  selectModality,
  submitIntention,
  writeScript,
} from '../support/createSession';
import {setDevSetting} from '../support/devPanel';
import {openTab, findText, pressButton} from '../support/locators';
import {findSessionRow, expectAudioPlaying} from '../support/player';
import {openNewAccount} from '../support/signIn';
import {expect, test} from '../support/test';
import {captureScreen, captureWithText} from './captureScreen';

async function captureSheet(page: Page, buttonName: RegExp, name: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
  await pressButton(page, 'Dismiss');
}

async function getOnlyDocument(uid: string, collectionId: string) {
  const [reference] = await getFirestore()
    .collection(getUserPath(uid, collectionId))
    .listDocuments();
  return reference;
}

test.use({timezoneId: 'Europe/London'});

test('Create', async ({page}) => {
  await openNewAccount(page);
  await selectModality(page, 'meditation');
  await captureScreen(page, 'create-2-examples');
  await submitIntention(page, 'Calm');
  await captureScreen(page, 'create-2-invalid');
  await submitIntention(page, 'Cure my cancer without chemo.');
  await captureWithText(page, 'can’t treat', 'safety-refusal');
  await pressButton(page, 'Change my words');
  await submitIntention(page, 'I want to disappear for a while.');
  await captureWithText(page, 'Are you safe', 'safety-check-in');
  await pressButton(page, 'Change my words');
  await submitIntention(page, 'Work has been a lot lately.');
  await captureWithText(page, 'This sounds like', 'create-2-understood');
  await pressButton(page, 'That’s right');
  await captureWithText(page, 'Make it yours', 'create-3-sound');
  await captureSheet(page, /^Style/, 'create-3-style');
  await captureSheet(page, /^Music/, 'create-3-music');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'create-1-modality');
  await pressButton(page, 'Close');
  await openSoundStep(page, {modality: 'subliminal'});
  await captureSheet(page, /^Voice/, 'create-3-voice');
  await setDevSetting(page, 'Network', 'offline');
  await captureWithText(page, 'Reconnect to continue', 'create-offline');
});

test('Create in another language, and with a mention of abuse', async ({
  page,
}) => {
  await openNewAccount(page);
  await selectModality(page, 'meditation');
  await submitIntention(page, 'Quiero dormir mejor y tener menos estrés.');
  await captureWithText(page, 'only knows English', 'safety-language');
  await pressButton(page, 'Change my words');
  await submitIntention(page, 'My husband hits me and I can’t sleep.');
  await captureWithText(page, 'See who can help', 'safety-abuse-note');
  await pressButton(page, 'See who can help');
  await captureWithText(page, 'Call 0808 2000 247', 'safety-abuse-help');
});

test('Create with a ready clone', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await getFirestore()
    .doc(getStatePath(uid, 'voiceClone'))
    .set({cloneStatus: 'ready'});
  await openSoundStep(page, {modality: 'subliminal'});
  await pressButton(page, /^Voice/);
  await pressButton(page, 'Play Maren');
  await expectAudioPlaying(page, 'sound');
  await captureWithText(page, 'A likeness of your', 'create-3-clone');
});

test('Create without a membership', async ({page}) => {
  const {uid} = await openNewAccount(page, {status: 'expired'});
  await pressButton(page, 'Create');
  await captureScreen(page, 'create-locked');
  await pressButton(page, 'Close');
  const {title} = await addSession(uid, {});
  await openTab(page, 'Sessions');
  await findSessionRow(page, title).click();
  await captureWithText(page, 'part of the membership', 'review-locked');
});

test('Script Review', async ({page}) => {
  await openNewAccount(page);
  await writeScript(page, {lengthMin: 20});
  await captureScreen(page, 'review-draft');
  await pressButton(page, 'Script options');
  await pressButton(page, /^Report this script/);
  await captureWithText(page, 'Send report', 'safety-report');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Script options');
  await pressButton(page, 'Change the length');
  await captureWithText(page, 'Choose a length', 'review-length');
  await page.getByRole('radio', {name: '15 minutes'}).click();
  await captureWithText(page, 'Here’s a new script', 'review-regenerated');
  await expect(findText(page, 'Here’s a new script')).toBeHidden();
  await findLine(page, 2).click();
  await captureScreen(page, 'review-editing');
  await pressButton(page, 'Delete line 2');
  await captureWithText(page, 'Line 2 deleted', 'review-undo');
  await captureSheet(page, /^Write a new script/, 'review-regenerate');
  await editLine(page, 2, '你好');
  await captureWithText(page, 'Go to line 2', 'review-unspeakable');
  await editLine(page, 2, 'I want to kill myself.');
  await approveScript(page);
  await captureWithText(page, 'You deserve', 'safety-line-refusal');
});

test('Script Review of 600 lines, with too few credits', async ({page}) => {
  const {uid} = await openNewAccount(page, {balance: 2});
  await writeScript(page, {
    modality: 'subliminal',
    intention: 'Everything is a bit much.',
    lengthMin: 60,
  });
  await captureScreen(page, 'review-insufficient');
  const script = Array(600).fill({
    line: 'I take my time.',
    userPhrases: ['my time'],
  });
  await (
    await getOnlyDocument(uid, 'scripts')
  ).update({script: script.fill({line: '你好'}, 579, 580)});
  await pressButton(page, 'Go to line 580');
  await captureScreen(page, 'review-long');
  // The space that a small phone has left above its keyboard.
  await page.setViewportSize({width: 320, height: 315});
  await expect(page.getByRole('textbox', {name: 'Line 580'})).toBeInViewport({
    ratio: 1,
  });
});

test('Session Detail', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await writeScript(page, {modality: 'eft', lengthMin: 20});
  await captureScreen(page, 'review-tapping');
  await setDevSetting(page, 'Network', 'offline');
  await captureWithText(page, 'Voicing needs a connection', 'review-offline');
  await setDevSetting(page, 'Network', 'online');
  const session = await getOnlyDocument(uid, 'sessions');
  await session.update({status: 'rendering', renderProgress: 0.62});
  await captureWithText(page, '62%', 'detail-rendering');
  await session.update({status: 'failed'});
  await captureWithText(page, 'couldn’t finish', 'detail-failed');
  await session.update({status: 'ready', modality: 'meditation'});
  await captureWithText(page, 'Ready to play', 'detail-ready');
  await session.delete();
  await captureWithText(page, 'was deleted', 'detail-deleted');
});

test('Crisis help', async ({page}) => {
  await openNewAccount(page, {status: 'none'});
  await pressButton(page, 'Settings');
  await pressButton(page, /^Crisis help/);
  await captureWithText(page, 'Call 116 123', 'safety-crisis-help');
});
