import type {MusicTrack} from '@sotto/domain/music';
import type {ReactElement} from 'react';

import {Stack} from '../../../../components/layout';
import {OptionRow} from '../../../../components/ui';
import {useMusicTracks} from '../../../../hooks/catalog/useMusicTracks';
import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {useDownload} from '../../../../hooks/playback/useDownload';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {formatDownloadProgress} from '../../../../services/downloads/formatDownloadProgress';

function TrackOption({
  track,
  isSelected,
}: {
  track: MusicTrack;
  isSelected: boolean;
}): ReactElement {
  const {controller} = useAudioServices();
  const download = useDownload(track.audioPath);
  const isUnavailable = !useIsOnline() && download.status !== 'downloaded';

  function getSubtitle(): string {
    if (isUnavailable) {
      return 'Reconnect to download';
    }
    return download.status === 'downloading'
      ? formatDownloadProgress(download.progress)
      : (download.errorMessage ?? track.description);
  }

  return (
    <OptionRow
      title={track.name}
      subtitle={getSubtitle()}
      isSelected={isSelected}
      isDisabled={isUnavailable}
      onPress={() => controller.mixer.selectMusic(track.id)}
    />
  );
}

export function MusicOptions(): ReactElement {
  const {controller} = useAudioServices();
  const musicId = usePlaybackState(state => state.musicId);
  const tracks = useMusicTracks();
  return (
    <Stack role="radiogroup" aria-label="Music" gap="sm">
      <OptionRow
        title="No music"
        subtitle="Only the voice."
        isSelected={musicId === null}
        onPress={() => controller.mixer.selectMusic(null)}
      />
      {tracks.map(track => (
        <TrackOption
          key={track.id}
          track={track}
          isSelected={track.id === musicId}
        />
      ))}
    </Stack>
  );
}
