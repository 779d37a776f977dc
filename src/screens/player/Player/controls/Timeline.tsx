import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ProgressBar} from '../../../../components/ui';
import {useDownload} from '../../../../hooks/playback/useDownload';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {formatDownloadProgress} from '../../../../services/downloads/formatDownloadProgress';
import {formatDuration} from '../../../../services/format/formatDuration';
import type {PlayableItem} from '../../../../services/playback/PlayableItem';
import {ScrubBar} from './ScrubBar';
import {styles} from './styles';
import {TimeLabels} from './TimeLabels';

function LiveProgress({durationSec}: {durationSec: number}): ReactElement {
  const positionSec = usePlaybackState(state => Math.floor(state.positionSec));
  const isPaused = usePlaybackState(state => state.status === 'paused');
  return (
    <>
      <View style={styles.track}>
        <ProgressBar
          progress={positionSec / durationSec}
          accessibilityLabel="Live session progress"
        />
      </View>
      <TimeLabels
        leadingText={
          isPaused
            ? 'Press play to rejoin everyone'
            : `Live · ${formatDuration(positionSec)}`
        }
        trailingText={
          isPaused ? '' : `−${formatDuration(durationSec - positionSec)}`
        }
      />
    </>
  );
}

export function Timeline({item}: {item: PlayableItem}): ReactElement {
  const {status, progress} = useDownload(item.audioPath);
  if (status === 'downloading') {
    return (
      <>
        <View style={styles.track}>
          <ProgressBar progress={progress} accessibilityLabel="Downloading" />
        </View>
        <TimeLabels
          leadingText={formatDownloadProgress(progress)}
          trailingText={formatDuration(item.durationSec)}
        />
      </>
    );
  }
  return item.kind === 'live' ? (
    <LiveProgress durationSec={item.durationSec} />
  ) : (
    <ScrubBar durationSec={item.durationSec} />
  );
}
