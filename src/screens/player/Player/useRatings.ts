import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../hooks/playback/usePlaybackState';
import type {PlayableItem} from '../../../services/playback/PlayableItem';
import {
  type Ratings,
  sessionsSlice,
} from '../../../store/sessions/sessionsSlice';
import {useAppDispatch} from '../../../store/typedHooks';

/** The ratings of this listen. Those of an own session are queued, so they survive being offline. */
export function useRatings(
  item: PlayableItem,
): [Ratings, (changes: Partial<Ratings>) => void] {
  const {controller} = useAudioServices();
  const dispatch = useAppDispatch();
  const ratingBefore = usePlaybackState(state => state.ratingBefore);
  const ratingAfter = usePlaybackState(state => state.ratingAfter);

  function updateRatings(changes: Partial<Ratings>): void {
    controller.state.update(changes);
    if (item.kind === 'session') {
      dispatch(
        sessionsSlice.actions.queueRatings({
          sessionId: item.id,
          ratingBefore,
          ratingAfter,
          ...changes,
        }),
      );
    }
  }

  return [{ratingBefore, ratingAfter}, updateRatings];
}
