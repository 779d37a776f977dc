import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {colors, sizes, type ColorName} from '../../../theme';
import {Icon, type IconName} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';
import {styles} from './styles';

const ICON_SIZES = {
  regular: sizes.icon,
  large: sizes.iconLarge,
  extraLarge: sizes.iconExtraLarge,
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: 'tonal' | 'primary' | 'quiet';
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  variant = 'tonal',
  size = 'regular',
  color = variant === 'primary' ? 'textOnPrimary' : 'text',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], styles[size], style]}
      {...touchableProps}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={ICON_SIZES[size]} color={color} />
      )}
    </Touchable>
  );
}
