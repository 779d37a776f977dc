import type {ReactElement} from 'react';

import {type ArtworkSource, EmptyState} from '../../../ui';

const ARTWORK: ArtworkSource = {
  modality: 'hypnosis',
  seed: 'offline',
  scene: 'ridges',
};

export function OfflineState({message}: {message: string}): ReactElement {
  return (
    <EmptyState
      artwork={ARTWORK}
      icon="cloud-off"
      title="No connection"
      message={message}
    />
  );
}
