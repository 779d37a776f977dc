import {getUserPath} from '@sotto/domain/paths';
import type {Modality} from '@sotto/domain/scripts';
import type {SessionStatus} from '@sotto/domain/sessions';
import {
  collection,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';

/** Firestore's limit for an `in` filter. */
const MAX_ID_COUNT = 30;

export interface SessionFilter {
  modality: Modality | null;
  status: SessionStatus | null;
}

export const NO_FILTER: SessionFilter = {modality: null, status: null};

function getSessionCollection({firebase, uid}: AccountScope): Query {
  return collection(firebase.firestore, getUserPath(uid, 'sessions'));
}

export function createSessionsQuery(
  scope: AccountScope,
  filter: SessionFilter,
): Query {
  const conditions = Object.entries(filter)
    .filter(([, value]) => value !== null)
    .map(([field, value]) => where(field, '==', value));
  return query(
    getSessionCollection(scope),
    ...conditions,
    orderBy('createdAt', 'desc'),
  );
}

async function findDeletedIdsInBatch(
  scope: AccountScope,
  sessionIds: string[],
): Promise<string[]> {
  const idQuery = query(
    getSessionCollection(scope),
    where(documentId(), 'in', sessionIds),
  );
  // A count costs one read, and nearly always shows that nothing was deleted.
  const countSnapshot = await sendRequest(scope, () =>
    getCountFromServer(idQuery),
  );
  if (countSnapshot.data().count === sessionIds.length) {
    return [];
  }
  const {docs} = await sendRequest(scope, () => getDocsFromServer(idQuery));
  return sessionIds.filter(id => !docs.some(snapshot => snapshot.id === id));
}

/** Those of `sessionIds` that the server no longer has. */
export async function findDeletedIds(
  scope: AccountScope,
  sessionIds: string[],
): Promise<string[]> {
  const deletedIds: string[] = [];
  for (let index = 0; index < sessionIds.length; index += MAX_ID_COUNT) {
    const batch = sessionIds.slice(index, index + MAX_ID_COUNT);
    deletedIds.push(...(await findDeletedIdsInBatch(scope, batch)));
  }
  return deletedIds;
}
