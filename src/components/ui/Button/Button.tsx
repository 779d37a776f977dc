import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {type ColorName, colors} from '../../../theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable, type TouchableProps} from '../Touchable';
import {styles} from './styles';

const CONTENT_COLORS = {
  primary: 'textOnPrimary',
  outline: 'text',
  tonal: 'text',
  quiet: 'text',
  destructive: 'error',
} satisfies Record<string, ColorName>;

/** A button that another component draws for its caller. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Partial<Omit<TouchableProps, 'children'>> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isSmall?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isSmall = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  // A large label needs the width of the icon and of some padding.
  const isLargeText = useIsLargeText();
  const isIconShown = !isLargeText && !isLoading;
  // The label can say why the button is disabled, so it must stay legible.
  const isInset = isDisabled && variant !== 'quiet';
  const color = isInset ? 'textSecondary' : CONTENT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isInset ? styles.inset : styles[variant],
        isSmall && styles.small,
        isLargeText && styles.largeText,
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && isIconShown && <Icon name={icon} color={color} />}
      <AppText
        variant={isSmall ? 'labelSmall' : 'button'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
