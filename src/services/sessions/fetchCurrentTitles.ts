import {splitIntoBatches} from '@sotto/domain/lists';
import {
  and,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  or,
  query,
  where,
} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';
import {sendRequest} from '../server/sendRequest';
import {getSessionCollection} from './sessionQueries';
import type {SessionTitle} from './sessionSummary';

/** Firestore allows a query 100 components. Each session adds two filters, a sort order and a parent path. */
const MAX_BATCH_SESSION_COUNT = 25;

async function countUnchangedSessions(
  scope: AccountScope,
  sessions: SessionTitle[],
): Promise<number> {
  const conditions = sessions.map(({id, title}) =>
    and(where(documentId(), '==', id), where('title', '==', title)),
  );
  const snapshot = await sendRequest(scope, () =>
    getCountFromServer(query(getSessionCollection(scope), or(...conditions))),
  );
  return snapshot.data().count;
}

async function fetchBatch(
  scope: AccountScope,
  sessions: SessionTitle[],
): Promise<SessionTitle[]> {
  // A count costs one read, and nearly always shows that nothing has changed.
  if ((await countUnchangedSessions(scope, sessions)) === sessions.length) {
    return sessions;
  }
  const sessionIds = sessions.map(({id}) => id);
  const {docs} = await sendRequest(scope, () =>
    getDocsFromServer(
      query(getSessionCollection(scope), where(documentId(), 'in', sessionIds)),
    ),
  );
  return docs.map(snapshot => ({
    id: snapshot.id,
    title: snapshot.get('title'),
  }));
}

/** The server's title for each of `sessions`, by id. A deleted session has no entry. */
export async function fetchCurrentTitles(
  scope: AccountScope,
  sessions: SessionTitle[],
): Promise<Map<string, string>> {
  const currentSessions: SessionTitle[] = [];
  for (const batch of splitIntoBatches(sessions, MAX_BATCH_SESSION_COUNT)) {
    currentSessions.push(...(await fetchBatch(scope, batch)));
  }
  return new Map(currentSessions.map(({id, title}) => [id, title]));
}
