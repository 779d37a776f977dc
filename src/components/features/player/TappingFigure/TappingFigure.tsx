import {TAP_POINT_LABELS, type TapPoint} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';

import {motion} from '../../../../theme';
import {useOscillation} from '../../../ui';
import {FigureDrawing} from './FigureDrawing';
import {FIGURE_HEIGHT, FIGURE_WIDTH, POINT_POSITIONS} from './figureGeometry';
import {styles} from './styles';

interface TappingFigureProps {
  height: number;
  activePoint: TapPoint | undefined;
  isPulsing: boolean;
}

export function TappingFigure({
  height,
  activePoint,
  isPulsing,
}: TappingFigureProps): ReactElement {
  const scale = height / FIGURE_HEIGHT;
  const position = activePoint && POINT_POSITIONS[activePoint];
  const phase = useOscillation(motion.pulseMs / 2, isPulsing);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(phase.value, [0, 1], [1, 1.3])}],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={
        activePoint
          ? `Tapping point: ${TAP_POINT_LABELS[activePoint]}`
          : 'The nine tapping points'
      }
      style={{height, width: FIGURE_WIDTH * scale}}>
      <FigureDrawing />
      {position && (
        <View
          style={[
            styles.marker,
            {
              left: position.x * scale,
              top: position.y * scale,
              transform: [{scale}],
            },
          ]}>
          <Animated.View
            style={[styles.circle, styles.outerHalo, pulseStyle]}
          />
          <Animated.View
            style={[styles.circle, styles.innerHalo, pulseStyle]}
          />
          <View style={[styles.circle, styles.dot]} />
        </View>
      )}
    </View>
  );
}
