import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {Touchable} from '../Touchable';
import {styles} from './styles';
import {SwitchTrack} from './SwitchTrack';

interface SwitchProps {
  accessibilityLabel: string;
  accessibilityHint?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Drawn before the track, inside the pressable area. */
  children?: ReactNode;
}

export function Switch({
  value,
  onValueChange,
  style,
  children,
  ...touchableProps
}: SwitchProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      style={[styles.target, style]}
      onPress={() => onValueChange(!value)}
      {...touchableProps}>
      {children}
      <View style={touchableProps.isDisabled && styles.disabled}>
        <SwitchTrack isOn={value} />
      </View>
    </Touchable>
  );
}
