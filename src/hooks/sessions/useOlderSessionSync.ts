import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';

import {
  fetchSessions,
  MAX_ID_COUNT,
} from '../../services/sessions/sessionQueries';
import type {SessionSummary} from '../../services/sessions/sessionSummary';
import type {RootState} from '../../store/createAccountStore';
import {sessionsSlice} from '../../store/player/sessionsSlice';
import {useAppSelector, useAppStore} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';
import {useIsOnline} from '../useIsOnline';
import {useSessionStorage} from './useSessionStorage';

function selectOlderIds(state: RootState): string[] {
  return sessionsSlice.selectors
    .selectStoredSessions(state)
    .map(session => session.id)
    .filter(
      id => !state.sessions.recentSessions.some(session => session.id === id),
    )
    .slice(0, MAX_ID_COUNT);
}

/** A saved session that is missing from the newest page is either older, or was deleted elsewhere. */
export function useOlderSessionSync(): void {
  const scope = useAccountScope();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const {removeFromDevice} = useSessionStorage();
  const olderIds = useAppSelector(selectOlderIds, shallowEqual);

  useEffect(() => {
    function applyServerSessions(serverSessions: SessionSummary[]): void {
      const {savedSessions} = store.getState().sessions;
      for (const savedSession of olderIds.flatMap(
        id => savedSessions[id] ?? [],
      )) {
        const serverSession = serverSessions.find(
          ({id}) => id === savedSession.id,
        );
        if (serverSession) {
          store.dispatch(sessionsSlice.actions.saveSession(serverSession));
        } else {
          removeFromDevice(savedSession);
        }
      }
    }
    if (isOnline && olderIds.length > 0) {
      // A failed check changes nothing, and runs again on the next launch.
      fetchSessions(scope, olderIds).then(applyServerSessions, () => {});
    }
  }, [scope, store, isOnline, olderIds, removeFromDevice]);
}
