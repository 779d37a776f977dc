import {
  getReflectionsPath,
  type Reflection,
  reflectionSchema,
} from '@sotto/domain/practice';
import {orderBy} from 'firebase/firestore';

import {useAccountScope} from '../useAccountScope';
import {useCollectionQuery} from '../useCollectionQuery';
import {type PagedResource, usePagedQuery} from '../usePagedQuery';

const NEWEST_FIRST = [orderBy('date', 'desc')];

/** The reflections on the server, newest first. */
export function useReflectionPages(): PagedResource<Reflection> {
  const {uid} = useAccountScope();
  const reflectionsQuery = useCollectionQuery(
    getReflectionsPath(uid),
    NEWEST_FIRST,
  );
  return usePagedQuery(reflectionsQuery, reflectionSchema);
}
