import type {ReactElement} from 'react';

import {Stack} from '../../../components/layout';
import {
  AppText,
  BreathingRing,
  Icon,
  type IconName,
  useAnnouncement,
} from '../../../components/ui';
import {sizes} from '../../../theme';

interface OutcomeSummaryProps {
  icon: IconName | null;
  title: string;
  message: string;
}

export function OutcomeSummary({
  icon,
  title,
  message,
}: OutcomeSummaryProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Stack gap="xxxl">
      {icon && (
        <BreathingRing size={sizes.ring}>
          <Icon name={icon} size={sizes.iconExtraLarge} />
        </BreathingRing>
      )}
      <Stack gap="sm">
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Stack>
    </Stack>
  );
}
