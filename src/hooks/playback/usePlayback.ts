import {useMemo} from 'react';

import type {Unsubscribe} from '../../device/subscription';
import {ROUTES} from '../../navigation/routes';
import type {PlayableItem} from '../../services/playback/PlayableItem';
import type {ItemCompletion} from '../../services/playback/PlaybackController';
import {useAppNavigation} from '../useAppNavigation';
import {useAudioServices} from './useAudioServices';

interface Playback {
  /** Starts `item` and opens the Player, which shows download progress and errors. */
  playItem(item: PlayableItem): void;
  /** Also fires with the screen locked, and after each pass of a repeating item. */
  onItemCompleted(listener: (completion: ItemCompletion) => void): Unsubscribe;
  /** Fires several times a second while an item plays, also with the screen locked. */
  onItemProgress(listener: (item: PlayableItem) => void): Unsubscribe;
  /** Silences the current item and any preview. Call before the microphone opens. */
  pauseForRecording(): void;
  /** Call after a recording succeeds, fails or is cancelled. */
  restorePlaybackCategory(): Promise<void>;
}

export function usePlayback(): Playback {
  const {controller, previewPlayer} = useAudioServices();
  const navigation = useAppNavigation();
  return useMemo(
    () => ({
      playItem(item) {
        controller.playItem(item);
        navigation.navigate(ROUTES.PLAYER);
      },
      onItemCompleted: listener => controller.onItemCompleted(listener),
      onItemProgress: listener =>
        controller.state.subscribe(() => {
          const {item, status} = controller.state.current;
          if (item && status === 'playing') {
            listener(item);
          }
        }),
      pauseForRecording() {
        previewPlayer.stopPreview();
        if (controller.state.current.status === 'loading') {
          controller.stop();
        }
        controller.pause();
      },
      restorePlaybackCategory: () => controller.mixer.configureSession(),
    }),
    [controller, previewPlayer, navigation],
  );
}
