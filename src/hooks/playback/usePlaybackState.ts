import {useSyncExternalStore} from 'react';

import type {PlaybackState} from '../../services/playback/playbackState';
import {useAudioServices} from './useAudioServices';

/** Renders only when the selected value changes. `selectValue` must not create an object. */
export function usePlaybackState<Value>(
  selectValue: (state: PlaybackState) => Value,
): Value {
  const {state} = useAudioServices().controller;
  return useSyncExternalStore(state.subscribe, () =>
    selectValue(state.current),
  );
}
