import type {ComponentProps, ReactElement} from 'react';

import {IconButton} from '../../../components/ui';
import type {AudioPreview} from '../../../hooks/playback/useAudioPreview';
import type {SoundSource} from '../../../services/playback/loadSound';

interface PlaybackButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'size' | 'variant'
> {
  preview: AudioPreview;
  source: SoundSource;
  /** Completes the label "Play …". */
  name: string;
}

export function PlaybackButton({
  preview,
  source,
  name,
  ...buttonProps
}: PlaybackButtonProps): ReactElement {
  const status = preview.getStatus(source);
  return (
    <IconButton
      {...buttonProps}
      icon={status === 'idle' ? 'play' : 'square'}
      accessibilityLabel={`${status === 'idle' ? 'Play' : 'Stop'} ${name}`}
      isLoading={status === 'loading'}
      onPress={() => preview.togglePreview(source)}
    />
  );
}
