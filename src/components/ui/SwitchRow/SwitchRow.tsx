import {useIsLargeText} from '../../../hooks/useIsLargeText';
import type {ReactElement} from 'react';

import {Icon, type IconName} from '../Icon';
import {RowText} from '../RowText';
import {Switch} from '../Switch';
import {styles} from './styles';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  ...switchProps
}: SwitchRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Switch
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      style={styles.row}
      {...switchProps}>
      {icon && !isLargeText && <Icon name={icon} />}
      <RowText title={title} subtitle={subtitle} />
    </Switch>
  );
}
