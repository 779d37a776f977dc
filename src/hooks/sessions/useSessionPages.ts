import {useMemo} from 'react';

import {
  createSessionsQuery,
  type SessionFilter,
} from '../../services/sessions/sessionQueries';
import {
  type SessionSummary,
  sessionSummarySchema,
} from '../../services/sessions/sessionSummary';
import {useAccountScope} from '../useAccountScope';
import {type PagedResource, usePagedQuery} from '../usePagedQuery';

/** `filter` must be memoized. */
export function useSessionPages(
  filter: SessionFilter,
): PagedResource<SessionSummary> {
  const scope = useAccountScope();
  const query = useMemo(
    () => createSessionsQuery(scope, filter),
    [scope, filter],
  );
  return usePagedQuery(query, sessionSummarySchema);
}
