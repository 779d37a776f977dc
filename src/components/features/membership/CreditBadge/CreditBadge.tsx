import {MAX_CONSTRAINED_FONT_SCALE} from '../../../../theme';
import type {ReactElement} from 'react';

import {useMembership} from '../../../../hooks/account/useMembership';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {ROUTES} from '../../../../navigation/routes';
import {formatCount} from '../../../../services/format/formatCount';
import {Badge} from '../../../ui';

interface CreditBadgeProps {
  /** Shows the number alone, for a screen header. */
  isCompact?: boolean;
}

export function CreditBadge({
  isCompact = false,
}: CreditBadgeProps): ReactElement {
  const navigation = useAppNavigation();
  const {balance} = useMembership();
  const fullLabel = formatCount(balance, 'credit');
  return (
    <Badge
      icon="sparkles"
      label={isCompact ? balance.toLocaleString('en-US') : fullLabel}
      accessibilityLabel={fullLabel}
      maxFontScale={isCompact ? MAX_CONSTRAINED_FONT_SCALE : undefined}
      onPress={() => navigation.navigate(ROUTES.MEMBERSHIP)}
    />
  );
}
