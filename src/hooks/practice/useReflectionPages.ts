import {
  getReflectionsPath,
  type Reflection,
  reflectionSchema,
} from '@sotto/domain/practice';
import {collection, orderBy, query} from 'firebase/firestore';
import {useMemo} from 'react';

import {useAccountScope} from '../useAccountScope';
import {type PagedResource, usePagedQuery} from '../usePagedQuery';

/** The reflections on the server, newest first. */
export function useReflectionPages(): PagedResource<Reflection> {
  const {uid, firebase} = useAccountScope();
  const reflectionsQuery = useMemo(
    () =>
      query(
        collection(firebase.firestore, getReflectionsPath(uid)),
        orderBy('date', 'desc'),
      ),
    [firebase, uid],
  );
  return usePagedQuery(reflectionsQuery, reflectionSchema);
}
