import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {spacing, type SpacingName} from '../../../theme';
import {Touchable} from '../Touchable';
import {surfaceStyles} from './styles';

type PressProps =
  | {onPress: () => void; accessibilityLabel: string}
  | {onPress?: undefined; accessibilityLabel?: undefined};

type CardProps = PressProps & {
  padding?: SpacingName;
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  onPress,
  accessibilityLabel,
  padding = 'lg',
  gap = 'md',
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = [
    surfaceStyles.card,
    {padding: spacing[padding], gap: spacing[gap]},
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      style={cardStyle}
      onPress={onPress}>
      {children}
    </Touchable>
  );
}
