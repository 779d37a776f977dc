import {
  collection,
  type Query,
  query,
  type QueryConstraint,
} from 'firebase/firestore';
import {useMemo} from 'react';

import {useDeviceServices} from './useDeviceServices';

/** A query for `useQuery` or `usePagedQuery`. `constraints` must be a constant, or memoized. */
export function useCollectionQuery(
  path: string,
  constraints: QueryConstraint[],
): Query {
  const {firestore} = useDeviceServices().firebase;
  return useMemo(
    () => query(collection(firestore, path), ...constraints),
    [firestore, path, constraints],
  );
}
