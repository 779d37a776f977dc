import type {Page} from '@playwright/test';
import {getStatePath} from '@sotto/domain/paths';
import {streakSchema} from '@sotto/domain/practice';

import {callDevAction} from '../../dev/fakes/callDevAction';
import {type AccountOptions, seedAccount} from '../../dev/seed/seedAccount';
import type {ProgramSeed} from '../../dev/seed/seedPracticeHistory';
import {readDocument} from '../../functions/src/platform/documents';
import {LAUNCHER_URL} from './launcher';
import {pressButton} from './locators';
import {openAppAs} from './signIn';

/** Opens Home for an active member who is part of the way through the program. */
export async function openEnrolledAccount(
  page: Page,
  seed: ProgramSeed,
  options?: AccountOptions,
) {
  const account = await seedAccount({status: 'active', ...options});
  await callDevAction(LAUNCHER_URL, 'addProgram', {uid: account.uid, seed});
  await openAppAs(page, account.uid);
  return account;
}

export async function saveAnswer(page: Page, answer: string) {
  await page.getByRole('textbox', {name: 'Your answer'}).fill(answer);
  await pressButton(page, /^Save/);
}

export function readStreak(uid: string) {
  return readDocument(getStatePath(uid, 'streak'), streakSchema);
}
