import {
  MONTHLY_GRANT_CREDITS,
  TRIAL_GRANT_CREDITS,
} from '@sotto/domain/credits';
import type {ReactElement} from 'react';

import {BenefitList} from '../../../ui';

interface MembershipBenefitsProps {
  hasTrialGrant?: boolean;
}

export function MembershipBenefits({
  hasTrialGrant = false,
}: MembershipBenefitsProps): ReactElement {
  const creditsText = hasTrialGrant
    ? `${TRIAL_GRANT_CREDITS} credits now, then ${MONTHLY_GRANT_CREDITS} a month`
    : `${MONTHLY_GRANT_CREDITS} credits every month`;
  return (
    <BenefitList
      benefits={[
        {icon: 'sparkles', text: creditsText},
        {icon: 'message-circle', text: 'Personal sessions and a guide'},
        {icon: 'library', text: 'The full library, new every month'},
        {icon: 'route', text: 'Your own 90-day program'},
      ]}
    />
  );
}
