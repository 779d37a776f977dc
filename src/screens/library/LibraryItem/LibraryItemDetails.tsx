import {View} from 'react-native';
import {useScrim} from '../../../components/features/app/useScrim';
import type {LibraryItem} from '@sotto/domain/catalog';
import {isSleepFormat, type Modality} from '@sotto/domain/scripts';
import {VOICE_NAMES} from '@sotto/domain/voices';
import type {ReactElement} from 'react';

import {FavouriteButton} from '../../../components/features/catalog/FavouriteButton';
import {MiniPlayer} from '../../../components/features/player/MiniPlayer';
import {Row, Screen, ScreenHeader, Stack} from '../../../components/layout';
import {AppText, Badge, Button, ErrorNotice} from '../../../components/ui';
import {useMusicTracks} from '../../../hooks/catalog/useMusicTracks';
import {useDownload} from '../../../hooks/playback/useDownload';
import {usePlayback} from '../../../hooks/playback/usePlayback';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatItemSummary} from '../../../services/catalog/formatCatalogItem';
import {createLibraryPlayable} from '../../../services/catalog/playableItems';
import {DownloadButton} from './DownloadButton';
import {styles} from './styles';

const LISTENING_NOTES: Record<Modality, string> = {
  subliminal:
    'The affirmations play quietly beneath the music, or beneath your own audio.',
  meditation: 'Find a place where you can sit or lie down undisturbed.',
  hypnosis:
    'Never listen while driving or doing anything that needs your attention.',
  eft: 'Keep one hand free. The player shows you where to tap.',
};

export function LibraryItemDetails({item}: {item: LibraryItem}): ReactElement {
  const navigation = useAppNavigation();
  const {playItem} = usePlayback();
  const download = useDownload(item.audioPath);
  const isPlayable = useIsOnline() || download.status === 'downloaded';
  const music = useMusicTracks().find(track => track.id === item.musicId);
  const errorMessage = isPlayable ? download.errorMessage : null;
  const {scrim, onSkyLayout} = useScrim();

  const footer = (
    <>
      <MiniPlayer />
      <ErrorNotice message={errorMessage} />
      <Row gap="md">
        <Button
          label={isPlayable ? 'Play' : 'Not downloaded'}
          icon={isPlayable ? 'play' : 'cloud-off'}
          isDisabled={!isPlayable}
          style={styles.playButton}
          onPress={() => playItem(createLibraryPlayable(item))}
        />
        <DownloadButton item={item} isDisabled={!isPlayable} />
      </Row>
    </>
  );

  return (
    <Screen
      artwork={{modality: item.modality, seed: item.id}}
      scrim={scrim}
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          trailing={<FavouriteButton item={item} variant="tonal" />}
        />
      }
      footer={footer}
      contentStyle={styles.content}>
      <View style={styles.sky} onLayout={onSkyLayout} />
      <Stack gap="sm">
        <AppText variant="overline" color="accent">
          {formatItemSummary(item)}
        </AppText>
        <AppText variant="title">{item.title}</AppText>
        {item.description ? (
          <AppText variant="bodyLarge">{item.description}</AppText>
        ) : null}
      </Stack>
      <Row gap="sm" isWrapping>
        {isSleepFormat(item) && <Badge icon="moon" label="For sleep" />}
        {item.voiceId && (
          <Badge
            icon="mic"
            label={VOICE_NAMES[item.voiceId]}
            accessibilityLabel={`Voice: ${VOICE_NAMES[item.voiceId]}`}
          />
        )}
        {music && (
          <Badge
            icon="music"
            label={music.name}
            accessibilityLabel={`Music: ${music.name}`}
          />
        )}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {LISTENING_NOTES[item.modality]}
      </AppText>
    </Screen>
  );
}
