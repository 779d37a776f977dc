import type {Page} from '@playwright/test';

import {seedAccount, seedAuthUser} from '../../dev/seed/seedAccount';
import {
  readAffirmationTexts,
  readProfileField,
  readRows,
} from '../support/accountData';
import {addSession} from '../support/addSession';
import {
  findButton,
  findText,
  findTextbox,
  openTab,
  pressButton,
} from '../support/locators';
import {
  interceptRequest,
  pressButtonTwice,
  runOffline,
  UNREACHABLE_TEXT,
} from '../support/networkFaults';
import {openAppAs, openNewAccount} from '../support/signIn';
import {submitBirthDate, submitFocus} from '../support/signUp';
import {expect, test} from '../support/test';

const TEXT = 'Rest when the day is done';

interface WriteFlow {
  name: string;
  /** Fills in the form, and returns the uid. */
  openForm(page: Page): Promise<string>;
  submitForm(page: Page): Promise<void>;
  /** What the write sends, and the server then holds once. */
  value: string;
  readValues(uid: string): Promise<unknown[]>;
  /** Can be pressed once the app has the acknowledgement. */
  nextButtonName: RegExp;
}

async function openSetting(page: Page, name: RegExp) {
  const {uid} = await openNewAccount(page);
  await pressButton(page, 'Settings');
  await pressButton(page, name);
  return uid;
}

async function openStarterAffirmations(page: Page) {
  const {uid} = await seedAuthUser();
  await openAppAs(page, uid);
  await submitBirthDate(page);
  await submitFocus(page);
  await findTextbox(page, 'Affirmation 1').fill(TEXT);
  return uid;
}

/** Suspends the request of Firestore's write stream that first carries `value`. */
function interceptWrite(
  page: Page,
  value: string,
  submitForm: () => Promise<void>,
) {
  return interceptRequest(
    page,
    /Firestore\/Write\/channel/,
    submitForm,
    encodeURIComponent(value),
  );
}

const FLOWS: WriteFlow[] = [
  {
    name: 'onboarding',
    openForm: openStarterAffirmations,
    submitForm: page => pressButtonTwice(page, 'Save and continue'),
    value: TEXT,
    readValues: readAffirmationTexts,
    nextButtonName: /^Restore/,
  },
  {
    name: 'a new focus',
    async openForm(page) {
      const uid = await openSetting(page, /^Focus/);
      await findTextbox(page, 'Your focus').fill(TEXT);
      return uid;
    },
    submitForm: page => pressButtonTwice(page, 'Save'),
    value: TEXT,
    readValues: async uid => [await readProfileField(uid, 'focus')],
    nextButtonName: /^Sign out/,
  },
  {
    name: 'a new affirmation',
    async openForm(page) {
      const uid = await openSetting(page, /^Affirmations/);
      await pressButton(page, 'Add an affirmation');
      await findTextbox(page, 'Affirmation').fill(TEXT);
      return uid;
    },
    submitForm: page => pressButtonTwice(page, 'Save'),
    value: TEXT,
    readValues: readAffirmationTexts,
    nextButtonName: /^Edit: Rest when/,
  },
  {
    name: 'a reminder time',
    openForm: page => openSetting(page, /^Reminders/),
    submitForm: page =>
      page.getByRole('switch', {name: 'Evening reflection'}).click(),
    value: '21:00',
    readValues: async uid => [
      await readProfileField(uid, 'reflectionReminderTime'),
    ],
    nextButtonName: /^Evening reflection time/,
  },
  {
    name: 'a session title',
    async openForm(page) {
      const {uid} = await seedAccount();
      await addSession(uid, {});
      await openAppAs(page, uid);
      await openTab(page, 'Sessions');
      await pressButton(page, /^Options for/);
      await pressButton(page, 'Rename');
      await findTextbox(page, 'Title').fill(TEXT);
      return uid;
    },
    submitForm: page => pressButtonTwice(page, 'Save'),
    value: TEXT,
    readValues: async uid =>
      (await readRows(uid, 'sessions')).map(({title}) => title),
    nextButtonName: /^Options for Rest when/,
  },
];

for (const flow of FLOWS) {
  test(`${flow.name} is saved once after a lost request and a lost response`, async ({
    page,
  }) => {
    const {value} = flow;
    const uid = await flow.openForm(page);
    // An offline device cannot tell the server that it has closed the stream.
    await page.route(/TYPE=terminate/, route => route.abort());

    const firstWrite = await interceptWrite(page, value, () =>
      flow.submitForm(page),
    );
    const secondWrite = await interceptWrite(page, value, () =>
      runOffline(page, () => firstWrite.abort()),
    );
    await runOffline(page, async () => {
      await secondWrite.fetch();
      await expect.poll(() => flow.readValues(uid)).toContain(value);
      await secondWrite.abort();
    });

    await findButton(page, flow.nextButtonName).click({trial: true});
    const storedValues = await flow.readValues(uid);
    expect(
      storedValues.filter(storedValue => storedValue === value),
    ).toHaveLength(1);
  });
}

test('onboarding keeps the answers of a second attempt that follows a timeout', async ({
  page,
}) => {
  const uid = await openStarterAffirmations(page);
  const firstWrite = await interceptWrite(page, TEXT, () =>
    pressButton(page, 'Save and continue'),
  );
  await expect(findText(page, UNREACHABLE_TEXT)).toBeVisible();

  await pressButton(page, 'Remove affirmation 1');
  const expectedTexts = await page.getByRole('textbox').allTextContents();
  const screening = page.waitForResponse(/screenTexts/);
  await pressButton(page, 'Save and continue');
  await screening;
  await firstWrite.continue();

  await expect.poll(() => readAffirmationTexts(uid)).toEqual(expectedTexts);
});
