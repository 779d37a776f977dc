import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';

import {motion} from '../../../theme';
import {useOscillation} from '../BreathingRing';
import {styles} from './styles';

const SHAPES = {
  list: {
    defaultCount: 7,
    element: (
      <>
        <View style={[styles.block, styles.thumbnail]} />
        <View style={styles.lines}>
          <View style={[styles.block, styles.line, styles.longLine]} />
          <View style={[styles.block, styles.line, styles.shortLine]} />
        </View>
      </>
    ),
  },
  card: {
    defaultCount: 2,
    element: <View style={[styles.block, styles.cover]} />,
  },
  smallCard: {
    defaultCount: 3,
    element: <View style={[styles.block, styles.cover, styles.smallCover]} />,
  },
  chat: {
    defaultCount: 2,
    element: (
      <View style={styles.lines}>
        <View style={[styles.block, styles.outgoingBubble]} />
        <View style={[styles.block, styles.incomingBubble]} />
      </View>
    ),
  },
  largeCard: {
    defaultCount: 1,
    element: <View style={[styles.block, styles.cover, styles.largeCover]} />,
  },
  ring: {defaultCount: 1, element: <View style={styles.ring} />},
  grid: {
    defaultCount: 2,
    element: (
      <>
        <View style={[styles.block, styles.cover]} />
        <View style={[styles.block, styles.cover]} />
      </>
    ),
  },
  text: {
    defaultCount: 4,
    element: (
      <View style={styles.lines}>
        <View style={[styles.block, styles.line]} />
        <View style={[styles.block, styles.line]} />
        <View style={[styles.block, styles.line, styles.shortLine]} />
      </View>
    ),
  },
};

export interface SkeletonProps {
  shape?: keyof typeof SHAPES;
  rowCount?: number;
}

export function Skeleton({
  shape = 'list',
  rowCount = SHAPES[shape].defaultCount,
}: SkeletonProps): ReactElement {
  const phase = useOscillation(motion.pulseMs);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(phase.value, [0, 1], [1, 0.45]),
  }));
  return (
    <Animated.View aria-hidden style={[styles.rows, pulseStyle]}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          {SHAPES[shape].element}
        </View>
      ))}
    </Animated.View>
  );
}
