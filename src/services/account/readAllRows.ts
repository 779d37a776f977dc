import {getUserPath} from '@sotto/domain/paths';
import {MINUTE_MS} from '@sotto/domain/time';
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

const PAGE_ROW_COUNT = 500;
/** For the collections whose rows hold a whole script. */
const SCRIPT_PAGE_ROW_COUNT = 100;
const SCRIPT_COLLECTION_IDS = ['scripts', 'reports'];
/** Longer than usual, because the pages of all collections share one connection. */
const PAGE_TIMEOUT_MS = MINUTE_MS;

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
  collectionPath: string,
): Promise<ExportedRow[]> {
  const pageRowCount = SCRIPT_COLLECTION_IDS.includes(collectionPath)
    ? SCRIPT_PAGE_ROW_COUNT
    : PAGE_ROW_COUNT;
  const firstPageQuery = query(
    collection(
      scope.firebase.firestore,
      getUserPath(scope.uid, collectionPath),
    ),
    limit(pageRowCount),
  );
  const snapshots: QueryDocumentSnapshot[] = [];
  let hasNextPage = true;
  while (hasNextPage) {
    const cursor = snapshots.at(-1);
    const pageQuery = cursor
      ? query(firstPageQuery, startAfter(cursor))
      : firstPageQuery;
    const page = await sendRequest(
      scope,
      () => getDocsFromServer(pageQuery),
      PAGE_TIMEOUT_MS,
    );
    snapshots.push(...page.docs);
    hasNextPage = page.size === pageRowCount;
  }
  return snapshots
    .map(convertToRow)
    .sort((left, right) => getCreationMs(left) - getCreationMs(right));
}
