import type {Page} from '@playwright/test';

import {seedAuthUser} from '../../dev/seed/seedAccount';
import {seedCapsuleHistory} from '../../dev/seed/seedCapsuleHistory';
import {addSession} from '../support/addSession';
import {openCapsuleList} from '../support/capsules';
import {addCatalogFiles, openLive, setLiveOffset} from '../support/catalog';
import {findLine, submitIntention} from '../support/createSession';
import {addGuideHistory, openGuide, selectMenuItem} from '../support/guide';
import {findText, openTab, pressButton} from '../support/locators';
import {
  expectAudioPlaying,
  findSessionRow,
  pressScrubBar,
} from '../support/player';
import {openEnrolledAccount, saveAnswer} from '../support/practice';
import {openAppAs, openNewAccount} from '../support/signIn';
import {submitBirthDate, submitFocus} from '../support/signUp';
import {test} from '../support/test';
import {captureWithText} from './captureScreen';

const PLAYER_TITLES = {
  subliminal: 'A steady voice in any room',
  hypnosis: 'Sleeping through the night',
  eft: 'Before the presentation',
};

function captureLargeText(page: Page, text: string | RegExp, name: string) {
  return captureWithText(page, text, `large-${name}`);
}

async function capturePlayer(page: Page, title: string, name: string) {
  await expectAudioPlaying(page, 'voice');
  await pressScrubBar(page, 0.6);
  await captureLargeText(page, title, name);
  await pressButton(page, 'Collapse');
}

test.beforeEach(({page}) =>
  page.addInitScript(() => localStorage.setItem('dev:fontScale', '"2"')),
);

test('large text: sign-up', async ({page}) => {
  await page.goto('/');
  await captureLargeText(page, 'Sessions written from', 'welcome');
  await submitBirthDate(page);
  await captureLargeText(page, 'Come on in', 'sign-in');
  await openAppAs(page, (await seedAuthUser()).uid);
  await captureLargeText(page, 'What would you like', 'onboarding-focus');
  await submitFocus(page);
  await captureLargeText(page, 'Your first', 'onboarding-affirmations');
  await pressButton(page, 'Save and continue');
  await captureLargeText(page, 'Start free trial', 'paywall');
  await pressButton(page, 'Skip');
  await openTab(page, 'Library');
  await pressButton(page, 'Skip');
  await captureLargeText(page, 'Open the full library', 'library-locked');
});

test('large text: practice', async ({page}) => {
  const {uid} = await openEnrolledAccount(page, {dayNumber: 13});
  await captureLargeText(page, 'The exceptions', 'home');
  await findText(page, 'Evening reflection').scrollIntoViewIfNeeded();
  await captureLargeText(page, 'Evening reflection', 'home-scrolled');
  await pressButton(page, '12-day streak');
  await captureLargeText(page, 'Best streak', 'streak');
  await pressButton(page, 'Dismiss');
  await openTab(page, 'Program');
  await captureLargeText(page, 'Your focus', 'program');
  await pressButton(page, 'Day 13, today');
  await captureLargeText(page, 'No pattern runs', 'programday');
  await pressButton(page, 'Begin the practice');
  await captureLargeText(page, 'Breathe in', 'affirm');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openTab(page, 'Journal');
  await captureLargeText(page, 'Two people agreed', 'journal');
  await pressButton(page, 'Write today’s reflection');
  await captureLargeText(page, 'One sentence is enough', 'reflection');
  await saveAnswer(page, 'I let a silence be a silence.');
  await captureLargeText(page, 'Reflection saved', 'reflection-saved');
  await pressButton(page, 'Done');
  await seedCapsuleHistory(uid);
  await openCapsuleList(page);
  await captureLargeText(page, 'Ready to open', 'capsules');
  await pressButton(page, 'Open Before the review');
  await captureLargeText(page, 'Break the seal', 'capsule');
});

test('large text: catalog', async ({page}) => {
  await addCatalogFiles();
  await setLiveOffset('evening', -45 * 60);
  await openNewAccount(page);
  await openLive(page);
  await captureLargeText(page, 'Begins in', 'live');
  await pressButton(page, 'Back');
  await openTab(page, 'Library');
  await captureLargeText(page, 'New this month', 'library');
  await findText(page, / · \d+ min/).click();
  await captureLargeText(page, /^Play$/, 'library-item');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await pressButton(page, 'Reset');
  await captureLargeText(page, /Another one|Play a reset/, 'reset');
});

test('large text: Create', async ({page}) => {
  await openNewAccount(page);
  await pressButton(page, 'Create');
  await captureLargeText(page, 'What kind of session', 'create-1');
  await pressButton(page, 'Continue');
  await captureLargeText(page, 'What do you want', 'create-2');
  await submitIntention(page, 'I want to speak up in meetings.');
  await pressButton(page, 'That’s right');
  await captureLargeText(page, 'Make it yours', 'create-3');
  await pressButton(page, 'Write my script');
  await findLine(page, 1).waitFor();
  await captureLargeText(page, 'Your script', 'review');
});

test('large text: sessions', async ({page}) => {
  const {uid} = await openNewAccount(page);
  for (const [modality, title] of Object.entries(PLAYER_TITLES)) {
    await addSession(uid, {modality, title, status: 'ready'});
  }
  await openTab(page, 'Sessions');
  await findSessionRow(page, PLAYER_TITLES.subliminal).click();
  await capturePlayer(page, PLAYER_TITLES.subliminal, 'player-subliminal');
  await findSessionRow(page, PLAYER_TITLES.hypnosis).click();
  await capturePlayer(page, PLAYER_TITLES.hypnosis, 'player-hypnosis');
  await findSessionRow(page, PLAYER_TITLES.eft).click();
  await captureLargeText(page, 'Before you start', 'player-rating');
  await pressButton(page, 'Skip the rating');
  await capturePlayer(page, PLAYER_TITLES.eft, 'player-tapping');
  await captureLargeText(page, 'min left', 'sessions');
});

test('large text: Guide', async ({page}) => {
  const {uid} = await openGuide(page);
  await captureLargeText(page, 'Work on my focus', 'guide-empty');
  await addGuideHistory(uid);
  await selectMenuItem(page, 'Past conversations');
  await captureLargeText(page, 'I stay quiet', 'guide-history');
  await findText(page, 'I stay quiet').click();
  await captureLargeText(page, 'Approve', 'guide-proposal');
});

test('large text: Settings', async ({page}) => {
  await openNewAccount(page);
  await pressButton(page, 'Settings');
  await captureLargeText(page, 'Your practice', 'settings');
  for (const [rowName, text, name] of [
    [/^Free trial/, 'First payment on', 'membership'],
    [/^Affirmations/, 'In your words', 'affirmations'],
    [/^Reminders/, 'Daily practice', 'reminders'],
    [/^Voice clone/, 'Agree and continue', 'clone'],
    [/^Crisis help/, 'Region', 'crisis-help'],
  ] as const) {
    await pressButton(page, rowName);
    await captureLargeText(page, text, name);
    await pressButton(page, 'Back');
  }
});
