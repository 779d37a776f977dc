import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {motion, spacing} from '../../../../theme';
import {Icon, useOscillation} from '../../../ui';
import {ClosedFlap, OpenFlap, Pocket} from './EnvelopeParts';
import {HEIGHT, styles} from './styles';

const RULING_WIDTHS = ['40%', '100%', '90%', '100%', '60%'] as const;

/** The part of the progress, from 0 (sealed) to 1 (open), in which each layer moves. */
const STAGES = {
  seal: [0, 0.2],
  closedFlap: [0.2, 0.4],
  openFlap: [0.4, 0.6],
  sheet: [0.6, 1],
};

interface EnvelopeProps {
  isOpen: boolean;
  /** When this differs from `isOpen`, the envelope animates as it mounts. */
  isInitiallyOpen?: boolean;
}

export function Envelope({
  isOpen,
  isInitiallyOpen = isOpen,
}: EnvelopeProps): ReactElement {
  const progress = useSharedValue(Number(isInitiallyOpen));
  const phase = useOscillation(motion.breathMs);
  useEffect(() => {
    progress.set(withTiming(Number(isOpen), {duration: motion.envelopeMs}));
  }, [isOpen, progress]);

  const floatStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -spacing.sm * phase.value}, {rotate: '-3deg'}],
  }));
  const sealStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, STAGES.seal, [1, 0], 'clamp'),
    transform: [
      {scale: interpolate(progress.value, STAGES.seal, [1, 1.8], 'clamp')},
    ],
  }));
  const closedFlapStyle = useAnimatedStyle(() => ({
    transform: [
      {scaleY: interpolate(progress.value, STAGES.closedFlap, [1, 0], 'clamp')},
    ],
  }));
  const openFlapStyle = useAnimatedStyle(() => ({
    transform: [
      {scaleY: interpolate(progress.value, STAGES.openFlap, [0, 1], 'clamp')},
    ],
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: interpolate(
          progress.value,
          STAGES.sheet,
          [0, -HEIGHT / 3],
          'clamp',
        ),
      },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.envelope, floatStyle]}>
      <Animated.View style={[styles.openFlap, openFlapStyle]}>
        <OpenFlap />
      </Animated.View>
      <Animated.View style={[styles.sheet, sheetStyle]}>
        {RULING_WIDTHS.map((width, index) => (
          <View key={index} style={[styles.ruling, {width}]} />
        ))}
      </Animated.View>
      <View style={styles.pocket}>
        <Pocket />
      </View>
      <Animated.View style={[styles.closedFlap, closedFlapStyle]}>
        <ClosedFlap />
      </Animated.View>
      <Animated.View style={[styles.seal, sealStyle]}>
        <Icon name="audio-lines" color="accent" />
      </Animated.View>
    </Animated.View>
  );
}
