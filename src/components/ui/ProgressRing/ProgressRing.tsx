import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {colors, sizes, type ColorName} from '../../../theme';
import {
  clampProgress,
  getProgressAccessibilityProps,
} from '../ProgressBar/progress';
import {styles} from './styles';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  accessibilityLabel,
  size = sizes.ring,
  strokeWidth = sizes.ringStroke,
  color = 'accent',
  children,
}: ProgressRingProps): ReactElement {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampProgress(progress);
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth,
  };
  return (
    <View
      {...getProgressAccessibilityProps(accessibilityLabel, progress)}
      style={[styles.ring, {width: size, height: size}]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.control} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
