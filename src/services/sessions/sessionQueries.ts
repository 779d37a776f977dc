import {getUserPath} from '@sotto/domain/paths';
import type {Modality} from '@sotto/domain/scripts';
import type {SessionStatus} from '@sotto/domain/sessions';
import {
  collection,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';

import type {AccountScope} from '../AccountScope';

export interface SessionFilter {
  modality: Modality | null;
  status: SessionStatus | null;
}

export const NO_FILTER: SessionFilter = {modality: null, status: null};

export function getSessionCollection({firebase, uid}: AccountScope): Query {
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
