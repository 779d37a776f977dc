import type {ReactElement} from 'react';

import {PlayPauseButton} from '../../../../components/features/player/PlayPauseButton';
import {Row} from '../../../../components/layout';
import {AppText, Icon, IconButton, Touchable} from '../../../../components/ui';
import {SKIP_INTERVAL_SEC} from '../../../../device/voicePlayer';
import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {isTrackLoaded} from '../../../../services/playback/playbackState';
import {sizes} from '../../../../theme';
import {usePlayerLayout} from '../../../../hooks/playback/usePlayerLayout';
import {SleepTimerButton} from './SleepTimerButton';
import {styles} from './styles';

function SkipButton({offsetSec}: {offsetSec: number}): ReactElement {
  const {controller} = useAudioServices();
  const isLoaded = usePlaybackState(isTrackLoaded);
  const isForward = offsetSec > 0;
  return (
    <Touchable
      accessibilityLabel={`${isForward ? 'Forward' : 'Back'} ${Math.abs(offsetSec)} seconds`}
      isDisabled={!isLoaded}
      style={styles.skipButton}
      onPress={() => controller.skipBy(offsetSec)}>
      <Icon
        name={isForward ? 'rotate-cw' : 'rotate-ccw'}
        size={sizes.iconExtraLarge}
      />
      <AppText
        variant="tabLabel"
        allowFontScaling={false}
        style={styles.skipLabel}>
        {Math.abs(offsetSec)}
      </AppText>
    </Touchable>
  );
}

interface TransportControlsProps {
  isLive: boolean;
  isScriptVisible: boolean;
  onToggleScript(): void;
}

export function TransportControls({
  isLive,
  isScriptVisible,
  onToggleScript,
}: TransportControlsProps): ReactElement {
  const {isCompact} = usePlayerLayout();
  return (
    <Row justify="space-between" gap="none">
      <SleepTimerButton />
      {!isLive && <SkipButton offsetSec={-SKIP_INTERVAL_SEC} />}
      <PlayPauseButton size={isCompact ? 'large' : 'extraLarge'} />
      {!isLive && <SkipButton offsetSec={SKIP_INTERVAL_SEC} />}
      <IconButton
        icon="scroll-text"
        variant={isScriptVisible ? 'primary' : 'tonal'}
        accessibilityLabel={isScriptVisible ? 'Hide script' : 'Show script'}
        onPress={onToggleScript}
      />
    </Row>
  );
}
