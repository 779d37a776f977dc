import {MONTHLY_GRANT_CREDITS} from '@sotto/domain/credits';
import type {EntitlementStatus} from '@sotto/domain/entitlement';
import type {ReactElement} from 'react';

import {useMembership} from '../../../../hooks/account/useMembership';
import {useMembershipSummary} from '../../../../hooks/membership/useMembershipSummary';
import {formatCount} from '../../../../services/format/formatCount';
import {sizes} from '../../../../theme';
import {Row, Stack} from '../../../layout';
import {Icon, AppText, Card} from '../../../ui';

function describeNextGrant(
  status: EntitlementStatus,
  nextGrantDate: string | null,
): string {
  switch (status) {
    case 'none':
      return 'Credits come with a membership';
    case 'grace':
      return `${MONTHLY_GRANT_CREDITS} more with your next payment`;
    case 'expired':
      return 'Kept for when you come back';
    default:
      return nextGrantDate
        ? `${MONTHLY_GRANT_CREDITS} more on ${nextGrantDate}`
        : 'Renewal is off, so no more are due';
  }
}

export function BalanceCard(): ReactElement {
  const {status, balance} = useMembership();
  const {nextGrantDate} = useMembershipSummary();
  return (
    <Card padding="gutter">
      <Stack accessible gap="xs">
        <Row gap="lg">
          <Stack flex={1}>
            <AppText variant="number">{formatCount(balance, 'credit')}</AppText>
          </Stack>
          <Icon name="sparkles" color="highlight" size={sizes.iconLarge} />
        </Row>
        <AppText variant="bodySmall" color="textSecondary">
          {describeNextGrant(status, nextGrantDate)}
        </AppText>
      </Stack>
    </Card>
  );
}
