import {useIllustrationHeight} from '../useIllustrationHeight';
import {useIsCompact} from '../../../../hooks/useIsCompact';
import type {SessionScript} from '@sotto/domain/sessions';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SpokenLine} from '../../../../components/features/player/SpokenLine';
import {AppText, BreathingRing, Icon} from '../../../../components/ui';
import {useLineIndex} from '../../../../hooks/playback/useLineIndex';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {sizes} from '../../../../theme';
import {styles} from './styles';

/** The subliminal controls take the height that a full-size ring needs for its halo. */
const SUBLIMINAL_RING_SCALE = 0.93;

interface RingCaptionProps {
  script: SessionScript | null;
  isSubliminal: boolean;
}

/** A subliminal's short line sits inside the ring, and a guided line below it. */
export function RingCaption({
  script,
  isSubliminal,
}: RingCaptionProps): ReactElement {
  const isCompact = useIsCompact();
  const illustrationHeight = useIllustrationHeight();
  const isPlaying = usePlaybackState(state => state.status === 'playing');
  const lineIndex = useLineIndex(script);
  const line = script?.script[lineIndex];

  if (isSubliminal) {
    const affirmation = (
      <SpokenLine line={line} rowCount={2} maxLargeCharacterCount={48} />
    );
    return (
      <View style={[styles.container, !isCompact && styles.haloClearance]}>
        {isCompact ? (
          affirmation
        ) : (
          <BreathingRing
            size={illustrationHeight * SUBLIMINAL_RING_SCALE}
            isActive={isPlaying}>
            {affirmation}
          </BreathingRing>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.container, !isCompact && styles.titleClearance]}>
      <View style={styles.ring}>
        <BreathingRing size={illustrationHeight} isActive={isPlaying}>
          <Icon name="audio-lines" size={sizes.touchTarget} />
          {line?.stage && !isCompact ? (
            <AppText variant="overline" align="center" style={styles.stage}>
              {line.stage}
            </AppText>
          ) : null}
        </BreathingRing>
      </View>
      <SpokenLine
        line={line}
        rowCount={isCompact ? 3 : 4}
        maxLargeCharacterCount={110}
      />
    </View>
  );
}
