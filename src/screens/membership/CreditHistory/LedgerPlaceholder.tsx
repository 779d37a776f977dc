import type {LedgerEntry} from '@sotto/domain/credits';
import type {ReactElement} from 'react';

import {PendingState} from '../../../components/features/app/PendingState';
import {Skeleton, EmptyState} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {Resource} from '../../../hooks/useSubscription';
import {ROUTES} from '../../../navigation/routes';

/** What the list shows while it has no rows. */
export function LedgerPlaceholder({
  ledger,
}: {
  ledger: Resource<LedgerEntry[]>;
}): ReactElement {
  const navigation = useAppNavigation();

  if (ledger.data) {
    return (
      <EmptyState
        artwork={{modality: 'eft', seed: 'ledger', scene: 'dunes'}}
        icon="history"
        title="No credits yet"
        message="Every credit you receive or spend will be listed here."
        action={{
          label: 'See membership',
          onPress: () => navigation.navigate(ROUTES.PAYWALL),
        }}
      />
    );
  }
  return (
    <PendingState
      resource={ledger}
      offlineMessage="Your history will load when you’re back online.">
      <Skeleton shape="smallCard" rowCount={1} />
      <Skeleton rowCount={5} />
    </PendingState>
  );
}
