import {
  createSessionItem,
  type PlayableSession,
} from '../../services/playback/createSessionItem';
import {useAccountScope} from '../useAccountScope';
import {usePlayback} from './usePlayback';

/** The returned function plays one of the user's ready sessions and opens the Player. */
export function usePlaySession(): (session: PlayableSession) => void {
  const {uid} = useAccountScope();
  const {playItem} = usePlayback();
  return session => {
    const item = createSessionItem(uid, session);
    if (item) {
      playItem(item);
    }
  };
}
