import {getUserPath} from '@sotto/domain/paths';
import {parseSnapshot} from '@sotto/domain/schemas';
import type {Modality} from '@sotto/domain/scripts';
import type {SessionStatus} from '@sotto/domain/sessions';
import {
  collection,
  documentId,
  getDocsFromServer,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';
import {type SessionSummary, sessionSummarySchema} from './sessionSummary';

/** Firestore's limit for an `in` filter. */
export const MAX_ID_COUNT = 30;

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

/** A deleted session is left out. */
export async function fetchSessions(
  scope: AccountScope,
  sessionIds: string[],
): Promise<SessionSummary[]> {
  const idQuery = query(
    getSessionCollection(scope),
    where(documentId(), 'in', sessionIds),
  );
  const {docs} = await sendRequest(scope, () => getDocsFromServer(idQuery));
  return docs.flatMap(
    snapshot => parseSnapshot(snapshot, sessionSummarySchema) ?? [],
  );
}
