import type {ReactElement} from 'react';

import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useIsCompact} from '../../../../hooks/useIsCompact';
import {ROUTES} from '../../../../navigation/routes';
import {Stack} from '../../../layout';
import {BenefitList, Button, CoverCard} from '../../../ui';
import {LOCKED_FEATURES} from './lockedFeatures';
import {styles} from './styles';

interface MembershipLockProps {
  feature: keyof typeof LOCKED_FEATURES;
}

export function MembershipLock({feature}: MembershipLockProps): ReactElement {
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const {benefits, ...coverProps} = LOCKED_FEATURES[feature];

  return (
    <Stack gap={isCompact ? 'lg' : 'xl'} style={styles.fill}>
      <CoverCard
        {...coverProps}
        overline="With a membership"
        size={isCompact ? 'small' : 'large'}
        style={styles.fill}
      />
      <BenefitList benefits={benefits} />
      <Button
        label="See membership"
        onPress={() => navigation.navigate(ROUTES.PAYWALL)}
      />
    </Stack>
  );
}
