import type {Page} from '@playwright/test';
import type {LedgerEntry} from '@sotto/domain/credits';
import {HOUR_MS} from '@sotto/domain/time';

import {
  readBalance,
  writeLedgerEntry,
} from '../../functions/src/credits/ledger';
import {runUserTransaction} from '../../functions/src/platform/transactions';
import {pressButton} from './locators';

/** Opens Membership from Home's credit badge. */
export function openMembership(page: Page) {
  return pressButton(page, /^\d+ credits?$/);
}

/** Adds `entries` to the ledger, newest first and six hours apart. */
export function seedLedger(
  uid: string,
  entries: Pick<LedgerEntry, 'delta' | 'reason' | 'refId'>[],
) {
  return runUserTransaction(uid, async transaction => {
    let balance = await readBalance(uid, transaction);
    for (const [index, entry] of entries.entries()) {
      balance = writeLedgerEntry(transaction, uid, balance, {
        ...entry,
        id: `entry-${index}`,
        createdAt: Date.now() - index * 6 * HOUR_MS,
      });
    }
  });
}
