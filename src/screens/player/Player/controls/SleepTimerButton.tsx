import type {ReactElement} from 'react';

import type {SheetOption} from '../../../../components/modals';
import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {usePlaybackState} from '../../../../hooks/playback/usePlaybackState';
import type {SleepSetting} from '../../../../services/playback/PlaybackTimers';
import {TimerButton} from './TimerButton';

const OPTIONS: SheetOption<SleepSetting>[] = [
  {value: null, label: 'Off'},
  ...[5, 10, 15, 30].map(value => ({value, label: `${value} minutes`})),
  {value: 60, label: '1 hour'},
  {value: 'end', label: 'End of session'},
];

export function SleepTimerButton(): ReactElement {
  const {timers} = useAudioServices().controller;
  const setting = usePlaybackState<SleepSetting>(state =>
    state.shouldSleepAtEnd ? 'end' : (state.sleepTimer?.durationMin ?? null),
  );
  return (
    <TimerButton
      icon="moon"
      title="Sleep timer"
      description="The voice and the music fade out together."
      options={OPTIONS}
      value={setting}
      onSelect={value => timers.setSleepTimer(value)}
    />
  );
}
