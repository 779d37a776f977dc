import {useCallback} from 'react';
import {shallowEqual} from 'react-redux';

import {fetchCurrentTitles} from '../../services/sessions/fetchCurrentTitles';
import type {SessionSummary} from '../../services/sessions/sessionSummary';
import type {RootState} from '../../store/createAccountStore';
import {sessionsSlice} from '../../store/sessions/sessionsSlice';
import {useAppDispatch, useAppSelector} from '../../store/typedHooks';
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

/** Applies another device's renames and deletions to the saved sessions that no listener covers. */
export function useSavedSessionSync(): void {
  const scope = useAccountScope();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const {removeFromDevice} = useSessionStorage();
  const sessions = useAppSelector(selectUnlistedSessions, shallowEqual);

  useForegroundEffect(
    useCallback(async () => {
      if (!isOnline) {
        return;
      }
      const titles = await fetchCurrentTitles(scope, sessions);
      for (const session of sessions) {
        const title = titles.get(session.id);
        if (title === undefined) {
          await removeFromDevice(session);
        } else if (title !== session.title) {
          dispatch(
            sessionsSlice.actions.renameSavedSession({id: session.id, title}),
          );
        }
      }
    }, [scope, dispatch, isOnline, sessions, removeFromDevice]),
  );
}
