import type {ReactElement, ReactNode} from 'react';

import {Screen, ScreenHeader} from '../../../components/layout';
import type {ArtworkSource} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

const ARTWORK: ArtworkSource = {
  modality: 'subliminal',
  seed: 'own-voice',
  scene: 'ridges',
  showDisc: false,
};

interface CloneScreenProps {
  title?: string;
  /** False for a state that has its own illustration. */
  hasArtwork?: boolean;
  trailing?: ReactNode;
  /** Pinned under the title. */
  progress?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function CloneScreen({
  title = 'Voice clone',
  hasArtwork = true,
  trailing,
  progress,
  ...screenProps
}: CloneScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const header = (
    <>
      <ScreenHeader
        title={title}
        trailing={trailing}
        onBack={navigation.goBack}
      />
      {progress}
    </>
  );
  return (
    <Screen
      artwork={hasArtwork ? ARTWORK : undefined}
      header={header}
      {...screenProps}
    />
  );
}
