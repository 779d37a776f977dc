import {getItemArtwork} from '../getItemArtwork';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import type {
  PlaybackState,
  PlaybackStatus,
} from '../../../../services/playback/playbackState';
import {MAX_CONSTRAINED_FONT_SCALE, sizes} from '../../../../theme';
import {AppText, IconButton, Thumbnail, Touchable} from '../../../ui';
import {PlayPauseButton} from '../PlayPauseButton';
import {MiniProgress} from './MiniProgress';
import {styles} from './styles';

const STATUS_LABELS: Partial<Record<PlaybackStatus, string>> = {
  loading: 'Getting ready…',
  paused: 'Paused',
  completed: 'Finished',
  failed: 'Couldn’t play',
};

function selectRemainingMin({item, positionSec}: PlaybackState): number {
  return item ? Math.ceil((item.durationSec - positionSec) / 60) : 0;
}

export function MiniPlayer({
  style,
}: Pick<ViewProps, 'style'>): ReactElement | null {
  const navigation = useAppNavigation();
  const {controller} = useAudioServices();
  const item = usePlaybackState(state => state.item);
  const status = usePlaybackState(state => state.status);
  const remainingMin = usePlaybackState(selectRemainingMin);
  if (!item) {
    return null;
  }
  const statusLabel = STATUS_LABELS[status] ?? `${remainingMin} min left`;
  return (
    <View style={[styles.container, style]}>
      <Touchable
        accessibilityLabel={`Open the player: ${item.title}`}
        aria-valuetext={statusLabel}
        style={styles.summary}
        onPress={() => navigation.navigate(ROUTES.PLAYER)}>
        <Thumbnail artwork={getItemArtwork(item)} size={sizes.thumbnailSmall} />
        <View style={styles.text}>
          <AppText
            variant="labelSmall"
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            numberOfLines={1}>
            {item.title}
          </AppText>
          <AppText
            variant="caption"
            color={status === 'failed' ? 'error' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
            numberOfLines={1}>
            {statusLabel}
          </AppText>
        </View>
      </Touchable>
      <PlayPauseButton />
      <IconButton
        icon="x"
        variant="quiet"
        accessibilityLabel="Stop playing"
        onPress={() => controller.stop()}
      />
      <MiniProgress />
    </View>
  );
}
