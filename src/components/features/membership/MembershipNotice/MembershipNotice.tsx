import {DAY_MS, MINUTE_MS} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {useMembershipSummary} from '../../../../hooks/membership/useMembershipSummary';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useNow} from '../../../../hooks/useNow';
import {ROUTES} from '../../../../navigation/routes';
import {useAppSelector} from '../../../../store/typedHooks';
import {Notice} from '../../../ui';

const TRIAL_ENDING_NOTICE_MS = 2 * DAY_MS;

/** Renders nothing while the membership needs no attention. */
export function MembershipNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const entitlement = useAppSelector(state => state.account.entitlement);
  const {subtitle} = useMembershipSummary();
  const nowMs = useNow(MINUTE_MS);
  const openPaywall = (): void => navigation.navigate(ROUTES.PAYWALL);
  const openMembership = (): void => navigation.navigate(ROUTES.MEMBERSHIP);

  switch (entitlement?.status) {
    case 'active':
      return null;
    case 'trial':
      return entitlement.periodEnd - nowMs > TRIAL_ENDING_NOTICE_MS ? null : (
        <Notice
          icon="hourglass"
          title="Your trial ends soon"
          message={`${subtitle}. You keep any credits you haven’t used.`}
          action={{label: 'Review membership', onPress: openMembership}}
        />
      );
    case 'grace':
      return (
        <Notice
          variant="error"
          icon="credit-card"
          title="Your payment didn’t go through"
          message={`${subtitle}. Update your payment method to keep it.`}
          action={{label: 'Review membership', onPress: openMembership}}
        />
      );
    case 'expired':
      return (
        <Notice
          icon="lock"
          title="Your membership has ended"
          message="Your sessions, your writing and your credits are still yours."
          action={{label: 'Renew membership', onPress: openPaywall}}
        />
      );
    default:
      return (
        <Notice
          icon="gift"
          title="Live sessions and resets are free"
          message="Membership adds your own sessions, the guide, the library and the program."
          action={{label: 'See membership', onPress: openPaywall}}
        />
      );
  }
}
