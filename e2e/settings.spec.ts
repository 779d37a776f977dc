import type {Route} from '@playwright/test';

import {SAMPLE_SCRIPTS} from '../dev/seed/sampleScripts';
import {seedCapsule} from '../dev/seed/seedCapsule';
import {seedSession} from '../dev/seed/seedSession';
import {readAffirmationTexts, readProfileField} from './support/accountData';
import {exportData} from './support/exportData';
import {addGuideHistory} from './support/guide';
import {findText, findTextbox, pressButton} from './support/locators';
import {seedLedger} from './support/membership';
import {openNewAccount} from './support/signIn';
import {SAMPLE_FOCUS} from './support/signUp';
import {expect, test} from './support/test';

test('opening the app moves the profile to the device’s time zone', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page, {timezone: 'Asia/Tokyo'});

  await expect.poll(() => readProfileField(uid, 'timezone')).toBe('UTC');
});

test('an edited focus is saved without its surrounding spaces', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Focus');

  await findTextbox(page, 'Your focus').fill(` ${SAMPLE_FOCUS}\n`);
  await pressButton(page, 'Save');

  await expect.poll(() => readProfileField(uid, 'focus')).toBe(SAMPLE_FOCUS);
});

test('changes to the affirmation list reach the server', async ({page}) => {
  const {uid} = await openNewAccount(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Affirmations/);

  await pressButton(page, 'Add an affirmation');
  await findTextbox(page, 'Affirmation').fill('I rest when I need to. 🌙 ');
  await pressButton(page, 'Save');
  await pressButton(page, /^Edit: I take my time/);
  await findTextbox(page, 'Affirmation').fill('I speak at my own pace.');
  await pressButton(page, 'Save');
  await pressButton(page, /^Edit: My voice belongs/);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete affirmation');
  await pressButton(page, /^Reorder/);
  await pressButton(page, 'Move affirmation 3 up');

  await expect
    .poll(() => readAffirmationTexts(uid))
    .toEqual([
      'I speak at my own pace.',
      'I rest when I need to. 🌙',
      'I am learning to trust what I think.',
    ]);
});

test('the export holds what the user wrote, across pages', async ({page}) => {
  const {uid, email} = await openNewAccount(page, {status: 'none'});
  const {intention} = await seedSession(uid);
  await addGuideHistory(uid);
  await seedLedger(
    uid,
    Array(501).fill({delta: 1, reason: 'grant', refId: null}),
  );

  const accountData = await exportData(page);

  expect(accountData).toMatchObject({
    email,
    profile: {birthDate: '1990-04-12'},
    sessions: [{intention}],
    scripts: [{script: SAMPLE_SCRIPTS.meditation}],
  });
  expect(accountData.conversations[0].messages.slice(0, 2)).toMatchObject([
    {text: 'I can’t switch off at night'},
    {role: 'guide'},
  ]);
  expect(accountData.ledger).toHaveLength(501);
});

test('an export that ends after the user has left waits in Settings', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page);
  await seedCapsule(uid, {status: 'delivered'});
  const keyRequest = new Promise<Route>(resolve =>
    page.route('**/getCapsuleKey', resolve),
  );
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export my data/);
  await pressButton(page, 'Back');

  await (await keyRequest).continue();

  await expect(
    findText(page, 'Your export is ready in Settings'),
  ).toBeVisible();
  const {capsules} = await exportData(page, /^Your export is ready(?! in)/);
  expect(capsules).toHaveLength(1);
});

test('the export has the body of a delivered capsule but not of a sealed one', async ({
  page,
}) => {
  const {uid} = await openNewAccount(page);
  await seedCapsule(uid, {status: 'delivered', body: 'Readable now.'});
  await seedCapsule(uid, {status: 'sealed'});

  const {capsules} = await exportData(page);

  expect(capsules[0]).toMatchObject({
    status: 'delivered',
    body: 'Readable now.',
  });
  expect(capsules[1]).not.toHaveProperty('body');
});
