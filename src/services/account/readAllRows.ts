import {getUserPath} from '@sotto/domain/paths';
import {
  collection,
  getDocsFromServer,
  limit,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';

// A page of the longest scripts must arrive within the request timeout.
const PAGE_ROW_COUNT = 50;

export interface ExportedRow extends Record<string, unknown> {
  id: string;
}

function convertToRow(snapshot: QueryDocumentSnapshot): ExportedRow {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toDate() : value,
  ]);
  return {id: snapshot.id, ...Object.fromEntries(fields)};
}

function getCreationMs({createdAt}: ExportedRow): number {
  return createdAt instanceof Date ? createdAt.getTime() : 0;
}

/** Reads every field of every document in one of the user's collections, oldest first. */
export async function readAllRows(
  scope: AccountScope,
  ...segments: string[]
): Promise<ExportedRow[]> {
  const firstPageQuery = query(
    collection(scope.firebase.firestore, getUserPath(scope.uid, ...segments)),
    limit(PAGE_ROW_COUNT),
  );
  const snapshots: QueryDocumentSnapshot[] = [];
  let hasNextPage = true;
  while (hasNextPage) {
    const cursor = snapshots.at(-1);
    const pageQuery = cursor
      ? query(firstPageQuery, startAfter(cursor))
      : firstPageQuery;
    const page = await sendRequest(scope, () => getDocsFromServer(pageQuery));
    snapshots.push(...page.docs);
    hasNextPage = page.size === PAGE_ROW_COUNT;
  }
  return snapshots
    .map(convertToRow)
    .sort((left, right) => getCreationMs(left) - getCreationMs(right));
}
