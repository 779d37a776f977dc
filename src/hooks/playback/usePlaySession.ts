import {createSessionItem} from '../../services/playback/createSessionItem';
import type {SessionSummary} from '../../services/sessions/sessionSummary';
import {sessionsSlice} from '../../store/sessions/sessionsSlice';
import {useAppDispatch} from '../../store/typedHooks';
import {useAccountScope} from '../useAccountScope';
import {usePlayback} from './usePlayback';

/** The returned function plays one of the user's ready sessions and opens the Player. */
export function usePlaySession(): (session: SessionSummary) => void {
  const {uid} = useAccountScope();
  const dispatch = useAppDispatch();
  const {playItem} = usePlayback();
  return session => {
    const item = createSessionItem(uid, session);
    if (item) {
      dispatch(sessionsSlice.actions.saveSession(session));
      playItem(item);
    }
  };
}
