import {expect, type Page} from '@playwright/test';
import {type Modality, MODALITY_LABELS} from '@sotto/domain/scripts';

import {findText, pressButton} from './locators';

const RENDER_TIMEOUT_MS = 100_000;

interface ScriptOptions {
  modality?: Modality;
  intention?: string;
  lengthMin?: number;
}

/** From Home to the second step of Create. */
export async function selectModality(page: Page, modality: Modality) {
  await pressButton(page, 'Create');
  await page.getByRole('radio', {name: MODALITY_LABELS[modality]}).click();
  await pressButton(page, 'Continue');
}

export async function submitIntention(page: Page, intention: string) {
  await page.getByRole('textbox', {name: 'Your intention'}).fill(intention);
  await pressButton(page, 'Continue');
}

/** From Home to the third step of Create, which has the length, the voice and the music. */
export async function openSoundStep(
  page: Page,
  {
    modality = 'meditation',
    intention = 'I want to speak up in meetings.',
  }: ScriptOptions = {},
) {
  await selectModality(page, modality);
  await submitIntention(page, intention);
  await pressButton(page, 'That’s right');
}

export function findLine(page: Page, lineNumber: number) {
  return page.getByRole('button', {name: new RegExp(`^Line ${lineNumber}:`)});
}

/** From Home to Script Review. */
export async function writeScript(page: Page, options: ScriptOptions = {}) {
  await openSoundStep(page, options);
  await page
    .getByRole('radio', {
      name: `${options.lengthMin ?? 10} minutes`,
      exact: true,
    })
    .click();
  await pressButton(page, 'Write my script');
  await expect(findLine(page, 1)).toBeVisible();
}

export async function editLine(page: Page, lineNumber: number, text: string) {
  await findLine(page, lineNumber).click();
  await page.getByRole('textbox', {name: `Line ${lineNumber}`}).fill(text);
  await pressButton(page, 'Done');
}

export function approveScript(page: Page) {
  return pressButton(page, /^Approve · /);
}

export function waitUntilReady(page: Page) {
  return expect(findText(page, 'Ready to play')).toBeVisible({
    timeout: RENDER_TIMEOUT_MS,
  });
}
