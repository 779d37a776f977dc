import type {Page} from '@playwright/test';
import {getScriptPath, sessionScriptSchema} from '@sotto/domain/sessions';

import {scoreSpokenText} from '../dev/testing/recognizeSpeech';
import {getReference} from '../functions/src/platform/documents';
import {
  approveScript,
  editLine,
  findLine,
  waitUntilReady,
  writeScript,
} from './support/createSession';
import {pressDevButton} from './support/devPanel';
import {findButton, findText, pressButton} from './support/locators';
import {expectAudioPlaying} from './support/player';
import {openNewAccount} from './support/signIn';
import {expect, test} from './support/test';

const MIN_RECOGNIZED_SHARE = 0.7;

/** Resolves with the first session audio that the app downloads. */
async function waitForSessionAudio(page: Page) {
  const getFilePath = (url: string) =>
    new URL(url).searchParams.get('path') ?? '';
  const response = await page.waitForResponse(
    candidate =>
      candidate.request().method() === 'GET' &&
      getFilePath(candidate.url()).includes('/sessions/'),
    {timeout: 0},
  );
  const [, , , sessionId] = getFilePath(response.url()).split('/');
  return {sessionId, audio: await response.body()};
}

test('acceptance 3: an approved 20-minute meditation costs 4 credits, renders and plays', async ({
  page,
}) => {
  await openNewAccount(page, {balance: 30});
  await writeScript(page, {modality: 'meditation', lengthMin: 20});

  await approveScript(page);

  await expect(findText(page, 'Voicing your script')).toBeVisible();
  await expect(findButton(page, '26 credits')).toBeVisible();
  await waitUntilReady(page);
  await pressButton(page, 'Play session');
  await expectAudioPlaying(page, 'voice');
});

test('acceptance 4: the played audio contains the edited line and not the original', async ({
  page,
}) => {
  const editedLine = 'A yellow bicycle waits beside the garden gate.';
  const {uid} = await openNewAccount(page);
  await writeScript(page, {lengthMin: 5});
  const [originalLine] = (await findLine(page, 2).innerText()).split('\n');
  const download = waitForSessionAudio(page);

  await editLine(page, 2, editedLine);
  await approveScript(page);
  await waitUntilReady(page);
  await pressButton(page, 'Play session');

  await expectAudioPlaying(page, 'voice');
  const {sessionId, audio} = await download;
  const scriptSnapshot = await getReference(
    getScriptPath(uid, sessionId),
  ).get();
  const [, range] =
    sessionScriptSchema.parse(scriptSnapshot.data()).timing?.lines ?? [];
  expect(await scoreSpokenText(audio, range, editedLine)).toBeGreaterThan(
    MIN_RECOGNIZED_SHARE,
  );
  expect(await scoreSpokenText(audio, range, originalLine)).toBeLessThan(
    MIN_RECOGNIZED_SHARE,
  );
});

test('acceptance 5: a 30-minute hypnosis cannot be approved with 2 credits', async ({
  page,
}) => {
  await openNewAccount(page, {balance: 2});

  await writeScript(page, {modality: 'hypnosis', lengthMin: 30});

  await expect(
    page.getByRole('button', {name: 'Approve · 6 credits'}),
  ).toBeDisabled();
  await expect(
    findText(page, 'This session costs 6 credits, and you have 2.'),
  ).toBeVisible();
});

test('acceptance 6: a failed render restores the balance, and Retry debits again @exclusive', async ({
  page,
}) => {
  await openNewAccount(page, {balance: 30});
  await pressDevButton(page, 'Force renders to fail');
  await writeScript(page, {modality: 'subliminal', lengthMin: 20});

  await approveScript(page);

  await expect(findText(page, 'We couldn’t finish this one')).toBeVisible();
  await expect(findText(page, '4 credits returned')).toBeVisible();
  await expect(findButton(page, '30 credits')).toBeVisible();

  await pressDevButton(page, 'Stop failing renders');
  await pressButton(page, 'Retry · 4 credits');

  await waitUntilReady(page);
  await expect(findButton(page, '26 credits')).toBeVisible();
});
