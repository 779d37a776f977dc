import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {motion} from '../../../theme';
import {styles, THUMB_TRAVEL} from './styles';

interface SwitchTrackProps {
  isOn: boolean;
}

export function SwitchTrack({isOn}: SwitchTrackProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: motion.quickMs,
        }),
      },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]}
      />
    </View>
  );
}
