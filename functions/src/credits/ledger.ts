import {balanceSchema, type LedgerEntry} from '@sotto/domain/credits';
import {AppError} from '@sotto/domain/errors';
import {getStatePath, getUserPath} from '@sotto/domain/paths';
import type {Transaction} from 'firebase-admin/firestore';

import {getReference, readDocument} from '../platform/documents';

export async function readBalance(
  uid: string,
  transaction?: Transaction,
): Promise<number> {
  const balance = await readDocument(
    getStatePath(uid, 'balance'),
    balanceSchema,
    transaction,
  );
  return balance?.credits ?? 0;
}

/**
 * Writes `entry` and the new balance, which it returns. `balance` must have been read
 * in the same transaction. The commit fails if `entry.id` already exists.
 */
export function writeLedgerEntry(
  transaction: Transaction,
  uid: string,
  balance: number,
  entry: LedgerEntry,
): number {
  const {id, createdAt, ...fields} = entry;
  const credits = balance + entry.delta;
  if (credits < 0) {
    const creditCost = -entry.delta;
    throw new AppError(
      'insufficient-credits',
      `balance=${balance} is below creditCost=${creditCost}`,
      {creditCost},
    );
  }
  transaction.create(getReference(getUserPath(uid, 'ledger', id)), {
    ...fields,
    createdAt: new Date(createdAt),
  });
  transaction.set(getReference(getStatePath(uid, 'balance')), {credits});
  return credits;
}
