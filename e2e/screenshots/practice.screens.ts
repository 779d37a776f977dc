import {addCatalogFiles, setLiveOffset} from '../support/catalog';
import {approveScript, waitUntilReady} from '../support/createSession';
import {setDevSetting} from '../support/devPanel';
import {findText, openTab, pressButton} from '../support/locators';
import {expectAudioPlaying, playToEnd} from '../support/player';
import {openEnrolledAccount, saveAnswer} from '../support/practice';
import {openNewAccount} from '../support/signIn';
import {test} from '../support/test';
import {captureScreen, captureWithText} from './captureScreen';

const LONG_FOCUS =
  'I want to stop lying awake going over everything I said during the day, and to let the evening be over so that I can rest and wake up with something left for the people I love.';

test('day 13', async ({page}) => {
  await addCatalogFiles();
  await setLiveOffset('evening', -2530);
  await openEnrolledAccount(page, {dayNumber: 13});
  await captureWithText(page, 'The exceptions', 'home-member');
  await pressButton(page, '12-day streak');
  await captureWithText(page, 'Best streak', 'home-streak');
  await page.keyboard.press('Escape');
  await openTab(page, 'Program');
  await pressButton(page, 'No thanks');
  await captureWithText(page, 'Your focus', 'program-day-13');
  await pressButton(page, 'Day 9, completed');
  await findText(page, 'any thoughts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'programday-completed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Day 20, not open yet');
  await captureWithText(page, 'Opens in 7 days', 'programday-future');
  await pressButton(page, 'Back');
  await pressButton(page, 'Day 13, today');
  await captureWithText(page, 'No pattern runs', 'programday-today');
  await pressButton(page, 'Begin the practice');
  await captureWithText(page, 'Breathe in', 'affirm-line');
  for (let index = 0; index < 4; index++) {
    await pressButton(page, 'Next line');
  }
  await pressButton(page, 'Finish');
  await captureWithText(page, 'Day 13 is done', 'affirm-complete');
  await pressButton(page, 'Done');

  await openTab(page, 'Journal');
  await captureWithText(page, 'Two people agreed', 'journal-rows');
  await setDevSetting(page, 'Network', 'offline');
  await pressButton(page, 'Write today’s reflection');
  await saveAnswer(page, 'I let a silence be a silence.');
  await captureWithText(page, 'Reflection saved', 'reflection-saved-offline');
  await pressButton(page, 'Done');
  await captureWithText(page, 'Waiting to sync', 'journal-queued');
  await openTab(page, 'Home');
  await captureWithText(page, 'Done for today', 'home-done-offline');
});

test('not started', async ({page}) => {
  await openNewAccount(page);
  await captureWithText(page, 'Day one is ready', 'home-trial');
  await openTab(page, 'Journal');
  await captureWithText(page, 'One question an evening', 'journal-empty');
  await pressButton(page, 'Write today’s reflection');
  await captureWithText(page, 'One sentence is enough', 'reflection-empty');
  await saveAnswer(page, LONG_FOCUS.repeat(12));
  await captureWithText(page, 'characters or fewer', 'reflection-too-long');
  await pressButton(page, 'Back');
  await openTab(page, 'Program');
  await captureWithText(page, 'Choose your focus', 'program-introduction');
  await pressButton(page, 'Choose your focus');
  await captureWithText(page, 'Begin day 1', 'program-start');
  await setDevSetting(page, 'Network', 'offline');
  await captureWithText(page, 'Reconnect to begin', 'program-start-offline');
});

test('a listen day', async ({page}) => {
  await openEnrolledAccount(page, {dayNumber: 1});
  await pressButton(page, 'Open today’s practice');
  await pressButton(page, 'Prepare this week’s session');
  await approveScript(page);
  await waitUntilReady(page);
  await pressButton(page, /^(Back|Close)$/);
  await captureWithText(page, 'Hear it to the end', 'programday-ready');
  await pressButton(page, 'Play the session');
  await expectAudioPlaying(page, 'voice');
  await pressButton(page, 'Collapse');
  await captureWithText(page, 'min left', 'programday-playing');
  await pressButton(page, /^Open the player/);
  await playToEnd(page);
  await captureWithText(page, 'Session complete', 'player-finished');
  await pressButton(page, 'Collapse');
  await captureWithText(page, 'Completed', 'programday-heard');
});

test('a new phase with missed days', async ({page}) => {
  await openEnrolledAccount(
    page,
    {dayNumber: 61, missedDays: [43, 44, 57]},
    {focus: LONG_FOCUS},
  );
  await openTab(page, 'Program');
  await pressButton(page, /^Embodiment/);
  await captureWithText(page, 'still open', 'program-missed');
  await pressButton(page, 'Day 57, missed');
  await captureWithText(page, 'This day is still open', 'programday-missed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Day 61, today');
  await captureWithText(page, 'Integration begins', 'programday-new-phase');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start over with a new focus');
  await pressButton(page, 'Begin day 1');
  await captureWithText(page, 'Start over?', 'program-restart');
});

test('day 90', async ({page}) => {
  await openEnrolledAccount(page, {dayNumber: 90, missedDays: [17, 43, 44]});
  await pressButton(page, 'Open today’s practice');
  await pressButton(page, 'Write your answer');
  await saveAnswer(
    page,
    'Someone who says the thing while it is still useful.',
  );
  await captureWithText(page, 'That was the last page', 'reflection-day-90');
  await pressButton(page, 'See your summary');
  await captureWithText(page, 'You showed up', 'program-summary');
});

for (const status of ['none', 'grace', 'expired'] as const) {
  test(`Home with status ${status}`, async ({page}) => {
    await openEnrolledAccount(page, {dayNumber: 22}, {status});
    await captureWithText(
      page,
      status === 'grace' ? 'Day 22' : 'Guide',
      `home-${status}`,
    );
  });
}

test('limited mode', async ({page}) => {
  await openNewAccount(page, {status: 'none'});
  await openTab(page, 'Program');
  await captureWithText(page, 'Ninety days, one focus', 'program-locked');
  await openTab(page, 'Journal');
  await captureWithText(page, 'With a membership', 'journal-locked');
});
