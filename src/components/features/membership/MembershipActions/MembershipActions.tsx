import type {ReactElement} from 'react';

import {useOpenSubscriptionPage} from '../../../../hooks/membership/useOpenSubscriptionPage';
import {ListGroup, ListRow} from '../../../ui';
import {useMembership} from '../../../../hooks/account/useMembership';
import {useRestorePurchases} from '../../../../hooks/membership/useRestorePurchases';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {ROUTES} from '../../../../navigation/routes';

export function MembershipActions(): ReactElement {
  const navigation = useAppNavigation();
  const {status} = useMembership();
  const isOnline = useIsOnline();
  const restore = useRestorePurchases();
  const openSubscriptionPage = useOpenSubscriptionPage();
  return (
    <ListGroup>
      <ListRow
        icon="history"
        title="Credit history"
        onPress={() => navigation.navigate(ROUTES.CREDIT_HISTORY)}
      />
      {status !== 'none' && (
        <ListRow
          icon="external-link"
          title="Manage subscription"
          subtitle="Change or cancel it in the store"
          onPress={openSubscriptionPage}
        />
      )}
      <ListRow
        icon="refresh-cw"
        title="Restore purchases"
        subtitle={isOnline ? undefined : 'Needs a connection'}
        value={restore.isPending ? 'Checking…' : undefined}
        hasChevron={false}
        isDisabled={!isOnline || restore.isPending}
        onPress={restore.run}
      />
    </ListGroup>
  );
}
