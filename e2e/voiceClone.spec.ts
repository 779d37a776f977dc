import {
  approveScript,
  openSoundStep,
  waitUntilReady,
} from './support/createSession';
import {findText, pressButton} from './support/locators';
import {expectAudioPlaying} from './support/player';
import {openAppAs, openNewAccount} from './support/signIn';
import {expect, test} from './support/test';
import {
  openVoiceClone,
  recordTake,
  waitForEnrollment,
} from './support/voiceClone';

test('acceptance 8: a recorded clone is unlisted for a meditation, and voices a subliminal', async ({
  page,
}) => {
  test.slow();
  const cloneOption = page.getByRole('radio', {name: /^Your voice/});
  const {uid} = await openNewAccount(page);

  await test.step('three prompts make a ready clone', async () => {
    await openVoiceClone(page);
    await pressButton(page, 'Agree and continue');
    await recordTake(page, 'Next passage');
    await recordTake(page, 'Next passage');
    await recordTake(page, 'Review recordings');
    await pressButton(page, 'Send recordings');
    await waitForEnrollment(page, 'Your voice is ready');
  });

  await test.step('a meditation does not list it', async () => {
    await openAppAs(page, uid);
    await openSoundStep(page, {modality: 'meditation'});
    await pressButton(page, /^Voice/);
    await expect(page.getByRole('radio', {name: /^Wren/})).toBeVisible();
    await expect(cloneOption).toHaveCount(0);
  });

  await test.step('a subliminal lists it', async () => {
    await openAppAs(page, uid);
    await openSoundStep(page, {modality: 'subliminal'});
    await pressButton(page, /^Voice/);
    await expect(cloneOption).toBeVisible();
  });

  await test.step('the subliminal plays in that voice', async () => {
    await cloneOption.click();
    await pressButton(page, 'Write my script');
    await approveScript(page);
    await waitUntilReady(page);
    await pressButton(page, 'Play session');
    await expectAudioPlaying(page, 'voice');
    await expect(findText(page, /^Your voice/)).toBeVisible();
  });
});
