import {type ReactElement, useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {useAudioServices} from '../../../../hooks/playback/useAudioServices';
import {styles} from './styles';

/** Follows the position through a shared value, so a progress tick causes no render. */
export function MiniProgress(): ReactElement {
  const {state} = useAudioServices().controller;
  const progress = useSharedValue(0);

  useEffect(() => {
    function updateProgress(): void {
      const {item, positionSec} = state.current;
      progress.set(item ? positionSec / item.durationSec : 0);
    }
    updateProgress();
    return state.subscribe(updateProgress);
  }, [state, progress]);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: progress.value}],
  }));
  return <Animated.View style={[styles.progress, fillStyle]} />;
}
