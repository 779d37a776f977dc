import type {ComponentProps, ReactElement} from 'react';

import type {AudioPreview} from '../../../../hooks/playback/useAudioPreview';
import type {SoundSource} from '../../../../services/playback/loadSound';
import {IconButton} from '../../../ui';

interface PreviewButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'size' | 'variant'
> {
  preview: AudioPreview;
  source: SoundSource;
  /** Completes the label "Play …". */
  name: string;
}

export function PreviewButton({
  preview,
  source,
  name,
  ...buttonProps
}: PreviewButtonProps): ReactElement {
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
