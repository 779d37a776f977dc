import {
  type Capsule,
  capsuleSchema,
  getCapsulesPath,
} from '@sotto/domain/capsules';
import {collection, orderBy, query, where} from 'firebase/firestore';
import {useMemo} from 'react';

import {useAccountScope} from '../useAccountScope';
import {type PagedResource, usePagedQuery} from '../usePagedQuery';

const CONSTRAINTS = {
  sealed: [where('status', '==', 'sealed'), orderBy('deliverOn')],
  // `delivered` sorts before `opened`, so unread capsules are on the first page.
  arrived: [
    where('status', '!=', 'sealed'),
    orderBy('status'),
    orderBy('deliverOn', 'desc'),
  ],
};

export function useCapsulePages(
  listName: keyof typeof CONSTRAINTS,
): PagedResource<Capsule> {
  const {uid, firebase} = useAccountScope();
  const capsulesQuery = useMemo(
    () =>
      query(
        collection(firebase.firestore, getCapsulesPath(uid)),
        ...CONSTRAINTS[listName],
      ),
    [firebase, uid, listName],
  );
  return usePagedQuery(capsulesQuery, capsuleSchema);
}
