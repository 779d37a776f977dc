import type {Page} from '@playwright/test';

import {type AccountOptions, seedAccount} from '../../dev/seed/seedAccount';
import {
  type ProgramSeed,
  seedProgram,
} from '../../dev/seed/seedPracticeHistory';
import {pressButton} from './locators';
import {openAppAs} from './signIn';

/** Opens Home for an active member who is part of the way through the program. */
export async function openEnrolledAccount(
  page: Page,
  programSeed: ProgramSeed,
  options?: AccountOptions,
) {
  const account = await seedAccount({status: 'active', ...options});
  await seedProgram(account.uid, programSeed);
  await openAppAs(page, account.uid);
  return account;
}

export async function saveAnswer(page: Page, answer: string) {
  await page.getByRole('textbox', {name: 'Your answer'}).fill(answer);
  await pressButton(page, /^Save/);
}
