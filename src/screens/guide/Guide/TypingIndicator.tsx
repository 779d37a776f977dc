import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useOscillation} from '../../../components/ui';
import {motion, opacities} from '../../../theme';
import {styles} from './styles';

export function TypingIndicator(): ReactElement {
  const phase = useOscillation(motion.fadeMs);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - phase.get() * opacities.pressed,
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="The guide is replying"
      style={[styles.bubble, styles.guideBubble]}>
      <Animated.View style={[styles.typingDots, pulseStyle]}>
        <View style={styles.dot} />
        <View style={styles.dot} />
        <View style={styles.dot} />
      </Animated.View>
    </View>
  );
}
