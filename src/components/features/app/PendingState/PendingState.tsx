import type {ReactElement, ReactNode} from 'react';

import {useIsOnline} from '../../../../hooks/useIsOnline';
import type {Resource} from '../../../../hooks/useSubscription';
import {ErrorState, LoadingState} from '../../../ui';
import {OfflineState} from '../OfflineState';

interface PendingStateProps {
  resource: Pick<Resource<unknown>, 'errorMessage' | 'retry'>;
  offlineMessage: string;
  /** The skeleton. The default is a list. */
  children?: ReactNode;
}

/** The offline, error or loading state of a `resource` that has no data to show. */
export function PendingState({
  resource: {errorMessage, retry},
  offlineMessage,
  children,
}: PendingStateProps): ReactElement {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <OfflineState message={offlineMessage} />;
  }
  if (errorMessage) {
    return <ErrorState message={errorMessage} onRetry={retry} />;
  }
  return <LoadingState onRetry={retry}>{children}</LoadingState>;
}
