import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useIsLargeText} from '../../../hooks/useIsLargeText';
import type {ColorName} from '../../../theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {RowText} from '../RowText';
import {joinLabels, OptionalTouchable} from '../Touchable';
import {styles} from './styles';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  valueColor?: ColorName;
  /** Drawn beside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  valueColor = 'textSecondary',
  trailing,
  onPress,
  accessibilityLabel = joinLabels(title, subtitle, value),
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'text';
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <AppText
      variant="bodySmall"
      color={valueColor}
      style={!isLargeText && styles.inlineValue}>
      {value}
    </AppText>
  ) : null;
  return (
    <View style={styles.row}>
      <OptionalTouchable
        accessibilityLabel={accessibilityLabel}
        isDisabled={isDisabled}
        style={styles.content}
        onPress={onPress}>
        {icon && !isLargeText && <Icon name={icon} color={color} />}
        <RowText title={title} titleColor={color} subtitle={subtitle}>
          {isLargeText && valueText}
        </RowText>
        {!isLargeText && valueText}
        {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
      </OptionalTouchable>
      {trailing}
    </View>
  );
}
