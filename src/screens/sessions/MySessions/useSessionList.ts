import {useMemo} from 'react';

import {useSessionPages} from '../../../hooks/sessions/useSessionPages';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {PagedResource} from '../../../hooks/usePagedQuery';
import type {SessionFilter} from '../../../services/sessions/sessionQueries';
import type {SessionSummary} from '../../../services/sessions/sessionSummary';
import {sessionsSlice} from '../../../store/sessions/sessionsSlice';
import {useAppSelector} from '../../../store/typedHooks';

function matchesFilter(
  session: SessionSummary,
  {modality, status}: SessionFilter,
): boolean {
  return (
    (modality === null || session.modality === modality) &&
    (status === null || session.status === status)
  );
}

/** The server's pages. The stored sessions stand in while offline, and until the server answers. */
export function useSessionList(
  filter: SessionFilter,
): PagedResource<SessionSummary> {
  const isOnline = useIsOnline();
  const pages = useSessionPages(filter);
  const storedSessions = useAppSelector(
    sessionsSlice.selectors.selectStoredSessions,
  );
  const storedMatches = useMemo(
    () => storedSessions.filter(session => matchesFilter(session, filter)),
    [storedSessions, filter],
  );
  const isStoredListShown =
    !isOnline || (!pages.data && storedMatches.length > 0);
  return isStoredListShown
    ? {...pages, data: storedMatches, hasNextPage: false}
    : pages;
}
