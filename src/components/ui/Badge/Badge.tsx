import type {ReactElement} from 'react';
import {View} from 'react-native';

import {getMaxFontScale, sizes} from '../../../theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {OptionalTouchable} from '../Touchable';
import {styles} from './styles';

interface BadgeProps {
  label: string;
  /** "sparkles" stands for credits and "flame" for the streak. */
  icon?: IconName;
  accessibilityLabel?: string;
  isHighlighted?: boolean;
  maxFontScale?: number;
  onPress?: () => void;
}

export function Badge({
  label,
  icon,
  accessibilityLabel = label,
  isHighlighted = false,
  maxFontScale = getMaxFontScale('labelSmall'),
  onPress,
}: BadgeProps): ReactElement {
  return (
    <OptionalTouchable
      accessibilityLabel={accessibilityLabel}
      style={styles.target}
      onPress={onPress}>
      <View
        accessible={!onPress}
        aria-label={onPress ? undefined : accessibilityLabel}
        style={[styles.badge, isHighlighted && styles.highlighted]}>
        {icon && (
          <Icon
            name={icon}
            size={sizes.iconSmall}
            color={isHighlighted ? 'textOnPrimary' : 'highlight'}
          />
        )}
        <AppText
          variant="labelSmall"
          color={isHighlighted ? 'textOnPrimary' : 'text'}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </OptionalTouchable>
  );
}
