import {getStatePath} from '@sotto/domain/paths';
import type {CloneFailure} from '@sotto/domain/voiceClone';

import {getReference} from '../../functions/src/platform/documents';
import {setDevSetting} from '../support/devPanel';
import {findText, pressButton} from '../support/locators';
import {expectAudioPlaying} from '../support/player';
import {openAppAs, openNewAccount} from '../support/signIn';
import {expect, test} from '../support/test';
import {
  openVoiceClone,
  recordTake,
  startTake,
  waitForEnrollment,
} from '../support/voiceClone';
import {captureWithText, captureScreen} from './captureScreen';

const FAILURES_BY_TITLE: Record<string, CloneFailure> = {
  'Recording 1 was too long': {reason: 'too-long', promptIndex: 0},
  'We couldn’t finish': {reason: 'interrupted', promptIndex: null},
  'Recording 3 couldn’t be opened': {reason: 'corrupt', promptIndex: 2},
};

test('voice clone: locked', async ({page}) => {
  await openNewAccount(page, {status: 'none'});
  await openVoiceClone(page);
  await expect(findText(page, 'With a membership')).toBeVisible();
  await captureScreen(page, 'clone-locked');
});

test('voice clone: with the microphone denied', async ({page}) => {
  await openNewAccount(page);
  await pressButton(page, 'Settings');
  await setDevSetting(page, 'Microphone', 'denied');
  await pressButton(page, 'Voice clone');
  await expect(findText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'clone-microphone-denied');
});

test('voice clone: from consent to deletion', async ({page}) => {
  const {uid} = await openNewAccount(page);

  async function redoTake(takeNumber: number, input = 'clear') {
    await setDevSetting(page, 'Recorder input', input);
    await pressButton(page, new RegExp(`^Recording ${takeNumber}`));
    await recordTake(page, 'Review recordings');
  }

  async function captureFailure(title: string, reason: string) {
    await pressButton(page, 'Send recordings');
    await waitForEnrollment(page, title);
    await captureScreen(page, `clone-failed-${reason}`);
  }

  await test.step('recording', async () => {
    await openVoiceClone(page);
    await expect(findText(page, 'Agree and continue')).toBeVisible();
    await captureScreen(page, 'clone-consent');
    await pressButton(page, 'Agree and continue');
    await captureScreen(page, 'clone-prompt');
    await setDevSetting(page, 'Recorder input', 'wrong-words');
    await startTake(page);
    await expect(
      page.getByRole('progressbar', {name: /^1[0-6] seconds/}),
    ).toBeVisible();
    await captureScreen(page, 'clone-prompt-recording');
    await pressButton(page, 'Play your recording');
    await expectAudioPlaying(page, 'sound');
    await pressButton(page, 'Stop your recording');
    await captureScreen(page, 'clone-prompt-recorded');

    await openAppAs(page, uid);
    await openVoiceClone(page);
    await startTake(page);
    await captureScreen(page, 'clone-prompt-longest');
    await pressButton(page, 'Done reading');
    await pressButton(page, 'Next passage');
    await setDevSetting(page, 'Recorder input', 'silent');
    await recordTake(page, 'Review recordings');
    await captureScreen(page, 'clone-review');
    await setDevSetting(page, 'Network', 'offline');
    await captureScreen(page, 'clone-review-offline');
    await setDevSetting(page, 'Network', 'online');
  });

  await test.step('failures', async () => {
    await captureFailure('We didn’t hear your consent', 'consent-missing');
    await redoTake(1);
    await captureFailure('Recording 2 didn’t match', 'wrong-words');
    await redoTake(2);
    await captureFailure('Recording 3 was too quiet', 'silent');
    await redoTake(3, 'clipped');
    await captureFailure('Recording 3 was too loud', 'clipped');
    for (const [title, failure] of Object.entries(FAILURES_BY_TITLE)) {
      await getReference(getStatePath(uid, 'voiceClone')).update({
        'latestSubmission.failure': failure,
      });
      await captureWithText(page, title, `clone-failed-${failure.reason}`);
    }
    await redoTake(3);
  });

  await test.step('enrollment', async () => {
    const uploadCapture = new Promise<void>(resolve => {
      page.route('**/submitVoiceClone', async route => {
        await captureScreen(page, 'clone-uploading');
        await route.continue();
        resolve();
      });
    });
    await pressButton(page, 'Send recordings');
    await uploadCapture;
    await expect(findText(page, 'Learning your voice')).toBeVisible();
    await captureScreen(page, 'clone-pending');
    await waitForEnrollment(page, 'Your voice is ready');
    await captureScreen(page, 'clone-ready');
    await pressButton(page, 'Play your voice');
    await expectAudioPlaying(page, 'sound');
  });

  await test.step('deletion', async () => {
    await pressButton(page, 'Delete voice clone');
    await captureScreen(page, 'clone-delete');
    await pressButton(page, 'Delete');
    await expect(findText(page, 'Voice clone deleted')).toBeVisible();
  });
});
