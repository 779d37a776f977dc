import {parseSnapshot} from '@sotto/domain/schemas';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type {z} from 'zod';

// A retry reuses the Transaction object, and its own prefetch replaces the entry.
const prefetchedSnapshots = new WeakMap<Transaction, DocumentSnapshot[]>();

export function getReference(path: string): DocumentReference {
  return getFirestore().doc(path);
}

/**
 * Reads `paths` in one request, and answers the transaction's later reads of them from the result.
 * Those reads can follow a write, but do not see it. Call it once, before any other read.
 */
export async function prefetchDocuments(
  transaction: Transaction,
  paths: string[],
): Promise<DocumentSnapshot[]> {
  const snapshots = await transaction.getAll(...paths.map(getReference));
  prefetchedSnapshots.set(transaction, snapshots);
  return snapshots;
}

async function readSnapshot(
  path: string,
  transaction?: Transaction,
): Promise<DocumentSnapshot> {
  if (transaction === undefined) {
    return getReference(path).get();
  }
  return (
    prefetchedSnapshots.get(transaction)?.find(({ref}) => ref.path === path) ??
    transaction.get(getReference(path))
  );
}

export async function hasDocument(
  path: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (await readSnapshot(path, transaction)).exists;
}

/** A missing document gives null. */
export async function readDocument<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
  transaction?: Transaction,
): Promise<z.output<Schema> | null> {
  return parseSnapshot(await readSnapshot(path, transaction), schema);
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
