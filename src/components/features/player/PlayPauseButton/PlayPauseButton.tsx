import type {ComponentProps, ReactElement} from 'react';

import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {IconButton} from '../../../ui';

type PlayPauseButtonProps = Pick<ComponentProps<typeof IconButton>, 'size'>;

export function PlayPauseButton({size}: PlayPauseButtonProps): ReactElement {
  const {controller} = useAudioServices();
  const status = usePlaybackState(state => state.status);
  const item = usePlaybackState(state => state.item);
  const isPlaying = status === 'playing';

  function togglePlayback(): void {
    if (isPlaying) {
      controller.pause();
    } else if (item) {
      controller.playItem(item);
    }
  }

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      variant="primary"
      size={size}
      isLoading={status === 'loading'}
      onPress={togglePlayback}
    />
  );
}
