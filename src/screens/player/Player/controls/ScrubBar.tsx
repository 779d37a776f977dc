import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {Slider} from 'react-native-awesome-slider';
import {useSharedValue} from 'react-native-reanimated';

import {SKIP_INTERVAL_SEC} from '../../../../device/voicePlayer';
import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {formatDuration} from '../../../../services/format/formatDuration';
import {colors, sizes} from '../../../../theme';
import {Adjustable} from './Adjustable';
import {styles} from './styles';
import {TimeLabels} from './TimeLabels';

const SLIDER_THEME = {
  minimumTrackTintColor: colors.primary,
  maximumTrackTintColor: colors.track,
  heartbeatColor: colors.transparent,
};

/** The time labels follow the drag instead. */
function renderNoBubble(): null {
  return null;
}

export function ScrubBar({durationSec}: {durationSec: number}): ReactElement {
  const {controller} = useAudioServices();
  const positionSec = usePlaybackState(state => Math.floor(state.positionSec));
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const progress = useSharedValue(positionSec);
  const minimumValue = useSharedValue(0);
  const maximumValue = useSharedValue(durationSec);
  const displayedSec = draggedSec ?? positionSec;

  useEffect(() => {
    if (draggedSec === null) {
      progress.set(positionSec);
    }
  }, [progress, positionSec, draggedSec]);

  const finishDrag = useCallback(
    (targetSec: number) => {
      controller.seekTo(targetSec);
      setDraggedSec(null);
    },
    [controller],
  );

  return (
    <>
      <Adjustable
        label="Position"
        valueText={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        onAdjust={direction =>
          controller.skipBy(direction * SKIP_INTERVAL_SEC)
        }>
        <Slider
          progress={progress}
          minimumValue={minimumValue}
          maximumValue={maximumValue}
          theme={SLIDER_THEME}
          sliderHeight={sizes.track}
          thumbWidth={sizes.iconSmall}
          renderBubble={renderNoBubble}
          style={styles.scrubber}
          containerStyle={styles.scrubberTrack}
          onValueChange={setDraggedSec}
          onSlidingComplete={finishDrag}
        />
      </Adjustable>
      <TimeLabels
        leadingText={formatDuration(displayedSec)}
        trailingText={`−${formatDuration(durationSec - displayedSec)}`}
      />
    </>
  );
}
