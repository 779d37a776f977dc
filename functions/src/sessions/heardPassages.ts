import {getPrivatePath} from '@sotto/domain/paths';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getReference, readDocument} from '../platform/documents';

const MAX_HEARD_PASSAGE_COUNT = 2000;

const heardPassagesSchema = z.object({passageIds: z.array(z.string())});

export function getHeardPassagesPath(uid: string): string {
  return getPrivatePath(uid, 'heardPassages');
}

/** Keeps the list oldest first, with each id once. */
export function appendPassageIds(
  heardIds: string[],
  newIds: string[],
): string[] {
  const newIdSet = new Set(newIds);
  return [...heardIds.filter(id => !newIdSet.has(id)), ...newIdSet].slice(
    -MAX_HEARD_PASSAGE_COUNT,
  );
}

export async function readHeardPassageIds(
  transaction: Transaction,
  uid: string,
): Promise<string[]> {
  const heardPassages = await readDocument(
    getHeardPassagesPath(uid),
    heardPassagesSchema,
    transaction,
  );
  return heardPassages?.passageIds ?? [];
}

export function writeHeardPassageIds(
  transaction: Transaction,
  uid: string,
  passageIds: string[],
): void {
  transaction.set(getReference(getHeardPassagesPath(uid)), {passageIds});
}
