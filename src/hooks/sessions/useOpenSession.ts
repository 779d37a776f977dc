import {ROUTES} from '../../navigation/routes';
import type {SessionSummary} from '../../services/sessions/sessionSummary';
import {usePlaySession} from '../playback/usePlaySession';
import {useAppNavigation} from '../useAppNavigation';

/** The returned function plays a ready session, and opens the next step of any other. */
export function useOpenSession(): (session: SessionSummary) => void {
  const navigation = useAppNavigation();
  const playSession = usePlaySession();
  return session => {
    if (session.status === 'ready') {
      return playSession(session);
    }
    const routeName =
      session.status === 'draft' ? ROUTES.SCRIPT_REVIEW : ROUTES.SESSION_DETAIL;
    navigation.navigate(routeName, {sessionId: session.id});
  };
}
