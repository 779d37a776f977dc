import {useIsCompact} from '../../../../hooks/useIsCompact';
import type {ReactElement} from 'react';

import {PlayPauseButton} from '../../../../components/features/player/PlayPauseButton';
import {Row} from '../../../../components/layout';
import {IconButton} from '../../../../components/ui';
import {SKIP_INTERVAL_SEC} from '../../../../device/voicePlayer';
import {SkipButton} from './SkipButton';
import {SleepTimerButton} from './SleepTimerButton';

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
  const isCompact = useIsCompact();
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
