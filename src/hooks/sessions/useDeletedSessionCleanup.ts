import {useCallback} from 'react';
import {shallowEqual} from 'react-redux';

import {findDeletedIds} from '../../services/sessions/sessionQueries';
import type {SessionSummary} from '../../services/sessions/sessionSummary';
import type {RootState} from '../../store/createAccountStore';
import {useAppSelector} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';
import {useForegroundEffect} from '../useForegroundEffect';
import {useIsOnline} from '../useIsOnline';
import {useSessionStorage} from './useSessionStorage';

function selectUnlistedSessions({
  sessions: {savedSessions, recentSessions},
}: RootState): SessionSummary[] {
  return Object.values(savedSessions).filter(
    session => !recentSessions.some(({id}) => id === session.id),
  );
}

/** A saved session that is missing from the newest page is either older, or was deleted elsewhere. */
export function useDeletedSessionCleanup(): void {
  const scope = useAccountScope();
  const isOnline = useIsOnline();
  const {removeFromDevice} = useSessionStorage();
  const sessions = useAppSelector(selectUnlistedSessions, shallowEqual);

  useForegroundEffect(
    useCallback(async () => {
      if (!isOnline) {
        return;
      }
      const deletedIds = await findDeletedIds(
        scope,
        sessions.map(({id}) => id),
      );
      await Promise.all(
        sessions
          .filter(({id}) => deletedIds.includes(id))
          .map(removeFromDevice),
      );
    }, [scope, isOnline, sessions, removeFromDevice]),
  );
}
