import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AdjustableProps {
  label: string;
  valueText: string;
  onAdjust(direction: 1 | -1): void;
  children: ReactNode;
}

/** Presents a slider to screen readers as one control that steps up and down without a drag. */
export function Adjustable({
  label,
  valueText,
  onAdjust,
  children,
}: AdjustableProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={event =>
        onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }>
      <View aria-hidden>{children}</View>
    </View>
  );
}
