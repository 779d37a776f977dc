import type {ResetClip} from '@sotto/domain/catalog';
import type {ReactElement} from 'react';

import {PlayPauseButton} from '../../../components/features/player/PlayPauseButton';
import {Row, Screen} from '../../../components/layout';
import {
  type ArtworkSource,
  Button,
  useAnnouncement,
} from '../../../components/ui';
import {usePlayReset} from '../../../hooks/catalog/usePlayReset';
import {usePlaybackState} from '../../../hooks/playback/usePlaybackState';
import {ResetCategories} from './ResetCategories';
import {ResetProgress, ResetPrompt} from './ResetProgress';
import {styles} from './styles';

const ARTWORK: ArtworkSource = {
  modality: 'meditation',
  seed: 'reset',
  scene: 'lake',
  showDisc: false,
};

interface ResetPlayerProps {
  header: ReactElement;
  clips: ResetClip[];
}

export function ResetPlayer({header, clips}: ResetPlayerProps): ReactElement {
  const playReset = usePlayReset();
  const clipId = usePlaybackState(({item}) =>
    item?.kind === 'reset' ? item.id : null,
  );
  const clip = clips.find(({id}) => id === clipId);
  useAnnouncement(clip?.title);

  const footer = clip ? (
    <Row gap="md">
      <Button
        label="Another one"
        icon="shuffle"
        variant="outline"
        style={styles.fill}
        onPress={() => playReset()}
      />
      <PlayPauseButton size="large" />
    </Row>
  ) : (
    <Button label="Play a reset" icon="play" onPress={() => playReset()} />
  );

  return (
    <Screen artwork={ARTWORK} header={header} footer={footer} gap="sm">
      {clip ? <ResetProgress clip={clip} /> : <ResetPrompt />}
      <ResetCategories
        clips={clips}
        selectedCategory={clip?.category}
        onSelect={playReset}
      />
    </Screen>
  );
}
