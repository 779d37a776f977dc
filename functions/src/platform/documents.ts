import {AppError} from '@sotto/domain/errors';
import {getAccountDeletionPath} from '@sotto/domain/paths';
import {parseSnapshot} from '@sotto/domain/schemas';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type {z} from 'zod';

export function getReference(path: string): DocumentReference {
  return getFirestore().doc(path);
}

/** A missing document gives null. */
export async function readDocument<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  const reference = getReference(path);
  const snapshot = await (transaction
    ? transaction.get(reference)
    : reference.get());
  return parseSnapshot(snapshot, schema);
}

export async function readQuery<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema>[]> {
  const {docs} = await (transaction ? transaction.get(query) : query.get());
  return docs.map(snapshot =>
    schema.parse({...snapshot.data(), id: snapshot.id}),
  );
}

export function assertNotDeleted(deletionSnapshot: DocumentSnapshot): void {
  if (deletionSnapshot.exists) {
    throw new AppError(
      'account-deleted',
      `uid=${deletionSnapshot.id} is in accountDeletions`,
    );
  }
}

/** Writes below users/{uid} go through this, so a call in flight cannot restore a deleted account. */
export function runUserTransaction<Result>(
  uid: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(async transaction => {
    assertNotDeleted(
      await transaction.get(getReference(getAccountDeletionPath(uid))),
    );
    return update(transaction);
  });
}
