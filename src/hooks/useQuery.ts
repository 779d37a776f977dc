import type {Query} from 'firebase/firestore';
import {useCallback} from 'react';
import type {z} from 'zod';

import {type Observer, watchQuery} from '../services/server/listeners';
import {type Resource, useSubscription} from './useSubscription';

/** `query` must be memoized. */
export function useQuery<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
): Resource<z.output<Schema>[]> {
  return useSubscription(
    useCallback(
      (observer: Observer<z.output<Schema>[]>) =>
        watchQuery(query, schema, observer),
      [query, schema],
    ),
  );
}
