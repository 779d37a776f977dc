import type {ReactElement} from 'react';

import {Stack} from '../../../components/layout';
import {type ArtworkSource, MediaRow} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useMembershipSummary} from '../../../hooks/membership/useMembershipSummary';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {formatCount} from '../../../services/format/formatCount';
import {MembershipActions} from '../../../components/features/membership/MembershipActions';

const ARTWORK: ArtworkSource = {
  modality: 'eft',
  seed: 'trial',
  scene: 'ridges',
};

export function MembershipSection(): ReactElement {
  const navigation = useAppNavigation();
  const {balance} = useMembership();
  const {title, subtitle, nextGrantDate} = useMembershipSummary();
  const summary = `${title} · ${formatCount(balance, 'credit')}`;
  return (
    <Stack>
      <MediaRow
        isCard
        hasChevron
        artwork={ARTWORK}
        overline="Membership"
        title={summary}
        subtitle={
          nextGrantDate === null ? subtitle : `More credits on ${nextGrantDate}`
        }
        onPress={() => navigation.navigate(ROUTES.MEMBERSHIP)}
      />
      <MembershipActions />
    </Stack>
  );
}
