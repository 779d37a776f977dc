import {AppError} from '@sotto/domain/errors';
import {getAccountDeletionPath} from '@sotto/domain/paths';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';

import {assertNotDeleted} from './caller';
import {prefetchDocuments} from './documents';

/**
 * A thrown error rolls the transaction back. An AppError that `update` returns is thrown after
 * the commit instead, so that a refused call still counts toward its limit.
 */
export async function runRefusableTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result | AppError>,
): Promise<Result> {
  const result = await getFirestore().runTransaction(update);
  if (result instanceof AppError) {
    throw result;
  }
  return result;
}

/**
 * Writes below users/{uid} go through this or follow `readUserContext`, so a call in flight
 * cannot restore a deleted account.
 */
export function runUserTransaction<Result>(
  uid: string,
  update: (transaction: Transaction) => Promise<Result>,
  prefetchPaths: string[] = [],
): Promise<Result> {
  return getFirestore().runTransaction(async transaction => {
    const [deletionSnapshot] = await prefetchDocuments(transaction, [
      getAccountDeletionPath(uid),
      ...prefetchPaths,
    ]);
    assertNotDeleted(deletionSnapshot);
    return update(transaction);
  });
}
