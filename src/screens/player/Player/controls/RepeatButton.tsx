import type {ReactElement} from 'react';

import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import {formatCount} from '../../../../services/format/formatCount';
import {MAX_REPEAT_MIN} from '../../../../services/playback/PlaybackTimers';
import {TimerButton} from './TimerButton';

const OPTIONS = [
  {value: null, label: 'Off'},
  ...[60, 120, 240, MAX_REPEAT_MIN].map(value => ({
    value,
    label: `For ${formatCount(value / 60, 'hour')}`,
  })),
];

export function RepeatButton(): ReactElement {
  const {timers} = useAudioServices().controller;
  const durationMin = usePlaybackState(
    state => state.repeat?.durationMin ?? null,
  );
  return (
    <TimerButton
      icon="repeat"
      title="Repeat"
      description="Keep this playing while you work or sleep. Repeating costs no credits."
      options={OPTIONS}
      value={durationMin}
      onSelect={value => timers.setRepeat(value)}
    />
  );
}
