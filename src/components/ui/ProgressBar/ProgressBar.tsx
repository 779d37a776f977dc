import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {colors, motion, type ColorName} from '../../../theme';
import {clampProgress, getProgressAccessibilityProps} from './progress';
import {styles} from './styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const scale = clampProgress(progress);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: withTiming(scale, {duration: motion.quickMs})}],
  }));
  return (
    <View
      {...getProgressAccessibilityProps(accessibilityLabel, progress)}
      style={styles.track}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[color]}, fillStyle]}
      />
    </View>
  );
}
