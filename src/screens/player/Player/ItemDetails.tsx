import {isMixingWithOthers} from '@sotto/domain/playback';
import type {ReactElement} from 'react';

import {ListenerCount} from '../../../components/features/live/ListenerCount';
import {Row, Stack} from '../../../components/layout';
import {AppText, IconCaption, Notice} from '../../../components/ui';
import {useMusicTracks} from '../../../hooks/catalog/useMusicTracks';
import {useMixSettings} from '../../../hooks/playback/useMixSettings';
import {usePlaybackState} from '../../../hooks/playback/usePlaybackState';
import type {PlayableItem} from '../../../services/playback/PlayableItem';
import {RepeatButton} from './controls/RepeatButton';

interface ItemDetailsProps {
  item: PlayableItem;
  hasTitle: boolean;
}

export function ItemDetails({item, hasTitle}: ItemDetailsProps): ReactElement {
  const [mixSettings] = useMixSettings();
  const musicId = usePlaybackState(state => state.musicId);
  const musicErrorMessage = usePlaybackState(state => state.musicErrorMessage);
  const music = useMusicTracks().find(track => track.id === musicId);
  const musicLabel = isMixingWithOthers(item.modality, mixSettings)
    ? 'Under your other audio'
    : (music?.name ?? 'No music');

  return (
    <Stack gap="sm">
      {musicErrorMessage && (
        <Notice
          icon="volume-x"
          title="Playing without music"
          message={musicErrorMessage}
        />
      )}
      <Row gap="md">
        <Stack gap="xs" flex={1}>
          {hasTitle && (
            <AppText variant="heading" numberOfLines={2}>
              {item.title}
            </AppText>
          )}
          <AppText
            variant="caption"
            color="textSecondary">{`${item.subtitle} · ${musicLabel}`}</AppText>
          {item.kind === 'live' && <ListenerCount roomId={item.id} />}
        </Stack>
        {item.modality === 'subliminal' && item.kind !== 'live' && (
          <RepeatButton />
        )}
      </Row>
      {item.modality === 'hypnosis' && (
        <IconCaption
          icon="car"
          color="highlight"
          text="Never while driving or using machinery."
        />
      )}
    </Stack>
  );
}
