import type {ReactElement} from 'react';
import {View} from 'react-native';

import {sizes} from '../../../theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {styles} from './styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  /** When set, a chip that is not a dropdown has the radio role. */
  isSelected?: boolean;
  isDropdown?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  isSelected,
  isDropdown = false,
  isDisabled,
}: ChipProps): ReactElement {
  const color = isSelected ? 'textOnPrimary' : 'text';
  const isRadio = isSelected !== undefined && !isDropdown;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      isDisabled={isDisabled}
      style={styles.target}
      onPress={onPress}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
        <AppText variant="labelSmall" color={color} style={styles.label}>
          {label}
        </AppText>
        {isDropdown && (
          <Icon name="chevron-down" size={sizes.iconSmall} color={color} />
        )}
      </View>
    </Touchable>
  );
}
