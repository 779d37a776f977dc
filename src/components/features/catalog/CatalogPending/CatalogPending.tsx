import type {ReactElement, ReactNode} from 'react';

import {useIsOnline} from '../../../../hooks/useIsOnline';
import type {Resource} from '../../../../hooks/useSubscription';
import {EmptyState, ErrorState, LoadingState} from '../../../ui';

interface CatalogPendingProps {
  resource: Resource<unknown>;
  offlineMessage: string;
  /** The skeleton. */
  children: ReactNode;
}

/** The offline, error or loading state of a list that has never been read. */
export function CatalogPending({
  resource: {errorMessage, retry},
  offlineMessage,
  children,
}: CatalogPendingProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        title="No connection"
        message={offlineMessage}
      />
    );
  }
  if (errorMessage) {
    return <ErrorState message={errorMessage} onRetry={retry} />;
  }
  return <LoadingState onRetry={retry}>{children}</LoadingState>;
}
