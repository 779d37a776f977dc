import {
  addCapsuleNotification,
  tapCapsuleNotification,
} from './capsuleNotification';
import {seedAccount} from '../../dev/seed/seedAccount';
import {seedCapsule} from '../../dev/seed/seedCapsule';
import {seedCapsuleHistory} from '../../dev/seed/seedCapsuleHistory';
import {fillLetter, openCapsuleList} from '../support/capsules';
import {setDevSetting} from '../support/devPanel';
import {openTab, pressButton} from '../support/locators';
import {openEnrolledAccount} from '../support/practice';
import {openAppAs, openNewAccount} from '../support/signIn';
import {test} from '../support/test';
import {captureScreen, captureWithText} from './captureScreen';

const LONG_TITLE =
  'For the morning when you have forgotten how far you came and need to be told so';

test('writing and sealing', async ({page}) => {
  await openNewAccount(page);
  await captureWithText(page, 'No surprises', 'reminders-trial-prompt');
  await openCapsuleList(page);
  await captureWithText(page, 'Seal a letter today', 'capsules-empty');
  await pressButton(page, 'Write a letter');
  await captureWithText(page, 'Opens on', 'capsuleeditor-empty');
  await pressButton(page, 'Seal letter');
  await captureWithText(page, 'Needs another look', 'capsuleeditor-invalid');
  await fillLetter(
    page,
    'The morning after',
    'Dear me,\n\nTonight I said yes to giving the talk. If you’re reading this with a knot in your stomach, remember how light the walk home felt.',
  );
  await captureScreen(page, 'capsuleeditor-filled');
  await pressButton(page, 'Seal letter');
  await captureWithText(page, 'Seal this letter?', 'capsuleeditor-confirm');
  await pressButton(page, 'Seal it');
  await captureWithText(page, 'Sealed and on its way', 'capsuleeditor-sealed');
});

test('waiting and opening', async ({page}) => {
  const {uid} = await seedAccount({status: 'active'});
  await seedCapsuleHistory(uid);
  await openAppAs(page, uid);
  await setDevSetting(page, 'Notifications', 'granted');
  await captureWithText(page, 'A letter for you', 'capsules-home');
  await openCapsuleList(page);
  await captureWithText(page, 'For day ninety', 'capsules-list');
  await pressButton(page, /^For day ninety/);
  await captureWithText(page, 'Still sealed', 'capsule-sealed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open Before the review');
  await captureWithText(page, 'Break the seal', 'capsule-delivered');
  await pressButton(page, 'Break the seal');
  await captureWithText(page, 'Dear me', 'capsule-opened');
  await pressButton(page, 'Delete letter');
  await captureWithText(page, 'Delete this letter?', 'capsule-delete');
  await pressButton(page, 'Delete');
  await captureWithText(page, 'Letter deleted', 'capsules-deleted');
});

test('a notification for a deleted capsule', async ({page}) => {
  await addCapsuleNotification(page);
  await openNewAccount(page);
  await openTab(page, 'Home');
  await tapCapsuleNotification(page);
  await captureWithText(page, 'No longer here', 'capsule-missing');
});

test('denied and offline', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await seedCapsule(uid, {
    id: 'long',
    title: LONG_TITLE,
    deliveryDayOffset: 3650,
  });
  await setDevSetting(page, 'Notifications', 'denied');
  await openCapsuleList(page);
  await pressButton(page, /^For the morning/);
  await captureWithText(page, 'Open settings', 'capsule-long-denied');
  await pressButton(page, 'Back');
  await setDevSetting(page, 'Network', 'offline');
  await pressButton(page, 'Write a letter');
  await captureWithText(page, 'Reconnect to seal', 'capsuleeditor-offline');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Reminders/);
  await captureWithText(page, 'Open settings', 'reminders-denied-offline');
});

test('reminders', async ({page}) => {
  await openEnrolledAccount(page, {dayNumber: 3}, {status: 'trial'});
  await openTab(page, 'Program');
  await captureWithText(page, 'Pick a time', 'reminders-program-prompt');
  await pressButton(page, 'Pick a time');
  await pressButton(page, 'Done');
  await captureWithText(page, 'We’ll remind you', 'reminders-program-set');
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Reminders/);
  await page.getByRole('switch', {name: 'Evening session'}).click();
  await captureWithText(page, 'Your next reminder', 'reminders-on');
});

test('limited mode', async ({page}) => {
  await openNewAccount(page, {status: 'none'});
  await openCapsuleList(page);
  await captureWithText(page, 'Letters to your future self', 'capsules-locked');
  await openTab(page, 'Home');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Reminders/);
  await captureWithText(page, 'Part of the membership', 'reminders-locked');
});
