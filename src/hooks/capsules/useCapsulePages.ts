import {
  type Capsule,
  capsuleSchema,
  getCapsulesPath,
} from '@sotto/domain/capsules';
import {orderBy, where} from 'firebase/firestore';

import {useAccountScope} from '../useAccountScope';
import {useCollectionQuery} from '../useCollectionQuery';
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
  const {uid} = useAccountScope();
  const capsulesQuery = useCollectionQuery(
    getCapsulesPath(uid),
    CONSTRAINTS[listName],
  );
  return usePagedQuery(capsulesQuery, capsuleSchema);
}
