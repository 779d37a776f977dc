import type {ReactElement} from 'react';

import type {ColorName} from '../../../../theme';
import {Stack} from '../../../layout';
import {AppText} from '../../../ui';

interface StatisticProps {
  value: number;
  label: string;
  color?: ColorName;
}

export function Statistic({value, label, color}: StatisticProps): ReactElement {
  return (
    <Stack
      accessible
      aria-label={`${label}: ${value}`}
      flex={1}
      gap="none"
      align="center">
      <AppText variant="number" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </Stack>
  );
}
