import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';

import {motion, sizes} from '../../../theme';
import {styles} from './styles';
import {useOscillation} from './useOscillation';

interface BreathingRingProps {
  /** The ring's diameter. The halo reaches a fifth of it further on each side. */
  size?: number;
  isActive?: boolean;
  children?: ReactNode;
}

export function BreathingRing({
  size = sizes.ringLarge,
  isActive = true,
  children,
}: BreathingRingProps): ReactElement {
  const phase = useOscillation(motion.breathMs, isActive);
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(phase.value, [0, 1], [1, 1.05])}],
  }));
  const innerHaloStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(phase.value, [0, 1], [1.14, 1.23])}],
  }));
  const outerHaloStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(phase.value, [0, 1], [1.3, 1.42])}],
  }));
  return (
    <View style={[styles.container, {width: size, height: size}]}>
      <Animated.View style={[styles.circle, styles.halo, outerHaloStyle]} />
      <Animated.View style={[styles.circle, styles.halo, innerHaloStyle]} />
      <Animated.View style={[styles.circle, styles.ring, ringStyle]} />
      {children}
    </View>
  );
}
