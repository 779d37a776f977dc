import type {Page} from '@playwright/test';

import type {SessionSeed} from '../../dev/seed/seedSession';
import {addSession} from '../support/addSession';
import {setDevSetting} from '../support/devPanel';
import {findText, openTab, pressButton} from '../support/locators';
import {
  expectAudioPlaying,
  findSessionRow,
  pressScrubBar,
} from '../support/player';
import {openNewAccount} from '../support/signIn';
import {expect, test} from '../support/test';
import {captureWithText, captureScreen} from './captureScreen';

const LONG_TITLE =
  'Letting the day go when my thoughts keep circling long after the lights are out';

const SESSIONS = {
  hypnosis: {
    title: 'Sleeping through the night',
    modality: 'hypnosis',
    status: 'ready',
  },
  meditation: {title: 'Patient mornings', status: 'ready'},
  draft: {title: 'At ease with money', modality: 'subliminal'},
  failed: {
    title: 'Taking my turn to speak',
    modality: 'hypnosis',
    status: 'failed',
    lengthMin: 15,
  },
  tapping: {title: 'Before the presentation', modality: 'eft', status: 'ready'},
  subliminal: {
    title: 'A steady voice in any room',
    modality: 'subliminal',
    status: 'ready',
  },
  rendering: {
    title: 'Speaking up in meetings',
    status: 'rendering',
    renderProgress: 0.62,
  },
} satisfies Record<string, SessionSeed>;

async function openSessions(page: Page, seeds: SessionSeed[]) {
  const {uid} = await openNewAccount(page);
  for (const seed of seeds) {
    await addSession(uid, seed);
  }
  await openTab(page, 'Sessions');
}

async function openPlayer(page: Page, seed: SessionSeed & {title: string}) {
  await openSessions(page, [seed]);
  await findSessionRow(page, seed.title).click();
}

async function seekToLine(page: Page, line: RegExp) {
  await expectAudioPlaying(page, 'voice');
  await pressButton(page, 'Show script');
  await page.getByRole('button', {name: line}).first().click();
  await pressButton(page, 'Hide script');
}

test('My Sessions', async ({page}) => {
  const {title} = SESSIONS.meditation;
  await openSessions(page, Object.values(SESSIONS));
  await expect(findSessionRow(page, SESSIONS.subliminal.title)).toContainText(
    'Downloaded',
  );
  await captureScreen(page, 'sessions-list');
  await pressButton(page, `Options for ${title}`);
  await captureScreen(page, 'sessions-menu');
  await pressButton(page, 'Rename');
  await captureWithText(page, 'Rename session', 'sessions-rename');
  await pressButton(page, 'Dismiss');
  await pressButton(page, `Options for ${title}`);
  await pressButton(page, 'View script');
  await captureWithText(page, 'Let the chair', 'sessions-script');
  await pressButton(page, 'Play session');
  await pressScrubBar(page, 0.4);
  await pressButton(page, 'Collapse');
  await captureWithText(page, 'min left', 'sessions-script-playing');
  await pressButton(page, 'Back');
  await findSessionRow(page, SESSIONS.failed.title).click();
  await captureWithText(page, 'couldn’t finish this one', 'detail-playing');
  await pressButton(page, 'Back');
  await setDevSetting(page, 'Network', 'offline');
  await pressButton(page, 'Status: Any status');
  await page.getByRole('radio', {name: 'Ready'}).click();
  await captureScreen(page, 'sessions-offline');
  await pressButton(page, `Options for ${title}`);
  await pressButton(page, 'Remove download');
  await findSessionRow(page, title).click();
  await captureWithText(page, 'This couldn’t play', 'player-error');
});

test('no sessions', async ({page}) => {
  await openSessions(page, []);
  await expect(findText(page, 'Start with your own words')).toBeVisible();
  await captureScreen(page, 'sessions-empty');
  await pressButton(page, 'Type: All types');
  await captureScreen(page, 'sessions-filter');
  await page.getByRole('radio', {name: 'Hypnosis'}).click();
  await captureWithText(page, 'Nothing matches', 'sessions-no-results');
});

test('subliminal Player', async ({page}) => {
  await openPlayer(page, SESSIONS.subliminal);
  await expectAudioPlaying(page, 'voice');
  await pressScrubBar(page, 0.4);
  await seekToLine(page, /^My voice belongs/);
  await captureScreen(page, 'player-subliminal');
  await pressButton(page, 'Music and sound');
  await captureScreen(page, 'player-music');
});

test('guided Player', async ({page}) => {
  await openPlayer(page, SESSIONS.hypnosis);
  await pressButton(page, 'Sleep timer: Off');
  await captureScreen(page, 'player-timer');
  await page.getByRole('radio', {name: '30 minutes'}).click();
  await seekToLine(page, /^Each breath/);
  await captureScreen(page, 'player-hypnosis');
  await pressButton(page, 'Show script');
  await captureScreen(page, 'player-script');
});

test('a slow download', async ({page}) => {
  await page.route(/downloadAudio/, () => {});
  await openPlayer(page, SESSIONS.meditation);
  await captureWithText(page, 'Downloading', 'player-downloading');
});

test('a long title', async ({page}) => {
  await openSessions(page, [{...SESSIONS.subliminal, title: LONG_TITLE}]);
  await captureWithText(page, 'Downloaded', 'sessions-long');
  await findSessionRow(page, LONG_TITLE).click();
  await seekToLine(page, /^My voice belongs/);
  await captureScreen(page, 'player-long');
});

test('tapping Player', async ({page}) => {
  await openPlayer(page, SESSIONS.tapping);
  await page.getByRole('radio', {name: '7 out of 10'}).click();
  await captureScreen(page, 'player-rating');
  await pressButton(page, 'Start tapping');
  await seekToLine(page, /^Side of the hand/);
  await captureScreen(page, 'player-tapping-setup');
  await seekToLine(page, /^Collarbone/);
  await captureScreen(page, 'player-tapping');
  await pressScrubBar(page, 1);
  await page.getByRole('radio', {name: '3 out of 10'}).click();
  await captureScreen(page, 'player-completed');
});

test('Downloads', async ({page}) => {
  await openSessions(page, [SESSIONS.subliminal]);
  await expect(findText(page, 'Downloaded')).toBeVisible();
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Downloads/);
  await captureScreen(page, 'downloads-usage');
  await pressButton(page, 'Clear downloads');
  await pressButton(page, 'Clear all');
  await expect(findText(page, 'Nothing downloaded')).toBeVisible();
  await captureScreen(page, 'downloads-empty');
});
