import {limit, type Query, query} from 'firebase/firestore';
import {useMemo, useState} from 'react';
import type {z} from 'zod';

import {useQuery} from './useQuery';
import type {Resource} from './useSubscription';

export const PAGE_SIZE = 20;

export interface PagedResource<Row> extends Resource<Row[]> {
  hasNextPage: boolean;
  loadNextPage(): void;
}

/** A live list that grows a page at a time. `baseQuery` must be memoized. */
export function usePagedQuery<Schema extends z.ZodType>(
  baseQuery: Query,
  schema: Schema,
): PagedResource<z.output<Schema>> {
  const [paging, setPaging] = useState({baseQuery, rowLimit: PAGE_SIZE});
  const rowLimit = paging.baseQuery === baseQuery ? paging.rowLimit : PAGE_SIZE;
  const limitedQuery = useMemo(
    () => query(baseQuery, limit(rowLimit)),
    [baseQuery, rowLimit],
  );
  const resource = useQuery(limitedQuery, schema);
  const hasNextPage = resource.data?.length === rowLimit;

  function loadNextPage(): void {
    if (hasNextPage) {
      // Each new limit reads every row again. Doubling keeps the total linear in the row count.
      setPaging({baseQuery, rowLimit: rowLimit * 2});
    }
  }

  return {...resource, hasNextPage, loadNextPage};
}
