import type {ResetClip} from '@sotto/domain/catalog';
import type {ReactElement} from 'react';

import {CurrentLine} from '../../../components/features/catalog/CurrentLine';
import {TimerRing} from '../../../components/features/catalog/TimerRing';
import {Stack} from '../../../components/layout';
import {useAnnouncement, AppText, Notice} from '../../../components/ui';
import {usePlaybackState} from '../../../hooks/playback/usePlaybackState';
import {formatDuration} from '../../../services/format/formatDuration';
import type {PlaybackStatus} from '../../../services/playback/playbackState';
import {styles} from './styles';

const STATUS_LABELS: Partial<Record<PlaybackStatus, string>> = {
  loading: 'Loading',
  paused: 'Paused',
  completed: 'Done',
};

function ResetCaption(): ReactElement {
  const isCompleted = usePlaybackState(state => state.status === 'completed');
  const errorMessage = usePlaybackState(state => state.errorMessage);
  useAnnouncement(isCompleted ? 'Reset complete' : null);
  if (errorMessage) {
    return <Notice variant="error" message={errorMessage} />;
  }
  return isCompleted ? (
    <AppText variant="spoken" align="center">
      Stay a moment, or carry on when you’re ready.
    </AppText>
  ) : (
    <CurrentLine />
  );
}

export function ResetProgress({clip}: {clip: ResetClip}): ReactElement {
  const status = usePlaybackState(state => state.status);
  const remainingSec = usePlaybackState(state =>
    Math.ceil(clip.durationSec - state.positionSec),
  );
  return (
    <>
      <TimerRing
        label={STATUS_LABELS[status] ?? 'Breathe'}
        value={formatDuration(remainingSec)}
        isActive={status === 'playing'}
      />
      <Stack gap="sm" style={styles.caption}>
        <AppText
          role="heading"
          variant="overline"
          color="accent"
          align="center">
          {clip.title}
        </AppText>
        <ResetCaption />
      </Stack>
    </>
  );
}

/** Shown in place of the progress while no reset is loaded. */
export function ResetPrompt(): ReactElement {
  return (
    <>
      <TimerRing label="At most" value="2:00" isActive />
      <AppText variant="spoken" align="center" style={styles.caption}>
        A short spoken pause, for whatever this moment holds.
      </AppText>
    </>
  );
}
