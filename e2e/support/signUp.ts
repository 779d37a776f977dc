import {randomUUID} from 'node:crypto';

import {expect, type Page} from '@playwright/test';
import {addYears, getLocalDate} from '@sotto/domain/time';

import {callDevAction} from '../../dev/fakes/callDevAction';
import type {Mail} from '../../functions/src/mail/Mailer';
import {LAUNCHER_URL} from './launcher';
import {findText, findTextbox, pressButton} from './locators';

export const SAMPLE_FOCUS =
  'I want to speak up in meetings without second-guessing myself.';

export function getBirthDate(ageYears: number) {
  return addYears(getLocalDate(Date.now(), 'UTC'), -ageYears);
}

export async function submitBirthDate(page: Page, ageYears = 30) {
  await pressButton(page, /^Your date of birth/);
  await page
    .locator('input[aria-label="Your date of birth"]')
    .fill(getBirthDate(ageYears));
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
}

export async function openSignIn(page: Page) {
  await page.goto('/');
  await submitBirthDate(page);
}

/** The codes that the local SMTP server received for `email`, newest first. */
export async function readMailedCodes(email: string) {
  const mails = await callDevAction<Mail[]>(LAUNCHER_URL, 'getMails');
  return mails
    .filter(({to}) => to === email)
    .map(({subject}) => subject.slice(0, 6));
}

export async function requestMailedCode(page: Page, email: string) {
  await findTextbox(page, 'Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await expect(findText(page, 'Check your email')).toBeVisible();
  return (await readMailedCodes(email))[0];
}

export async function submitFocus(page: Page, focus = SAMPLE_FOCUS) {
  await findTextbox(page, 'Your focus').fill(focus);
  await pressButton(page, 'Continue');
}

/** Takes a 30-year-old newcomer from a fresh install to the Paywall. */
export async function signUp(page: Page) {
  const email = `${randomUUID()}@sotto.example`;
  await openSignIn(page);
  const code = await requestMailedCode(page, email);
  await findTextbox(page, '6-digit code').fill(code);
  await submitFocus(page);
  await pressButton(page, 'Save and continue');
  return {email};
}
