import type {LedgerEntry} from '@sotto/domain/credits';
import type {ReactElement} from 'react';

import {EmptyState, ErrorState, LoadingState} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Resource} from '../../../hooks/useSubscription';
import {ROUTES} from '../../../navigation/routes';

/** What the list shows while it has no rows. */
export function LedgerPlaceholder({
  ledger,
}: {
  ledger: Resource<LedgerEntry[]>;
}): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  if (ledger.errorMessage) {
    return <ErrorState message={ledger.errorMessage} onRetry={ledger.retry} />;
  }
  if (ledger.data) {
    return (
      <EmptyState
        artwork={{modality: 'eft', seed: 'ledger', scene: 'dunes'}}
        icon="history"
        message="Every credit you receive or spend will be listed here."
        action={{
          label: 'See membership',
          onPress: () => navigation.navigate(ROUTES.PAYWALL),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        message="Your history will load when you’re back online."
      />
    );
  }
  return <LoadingState shape="list" onRetry={ledger.retry} />;
}
