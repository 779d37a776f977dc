import type {ReactElement} from 'react';
import {View} from 'react-native';

import {getProgressAccessibilityProps} from '../ProgressBar/progress';
import {styles} from './styles';

interface StepProgressProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({
  stepNumber,
  stepCount,
}: StepProgressProps): ReactElement {
  const label = `Step ${stepNumber} of ${stepCount}`;
  return (
    <View
      {...getProgressAccessibilityProps(label, stepNumber / stepCount)}
      style={styles.steps}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[styles.step, index < stepNumber && styles.reached]}
        />
      ))}
    </View>
  );
}
