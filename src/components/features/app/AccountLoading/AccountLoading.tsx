import type {ReactElement} from 'react';

import {Screen, TabHeader} from '../../../layout';
import {ErrorState, LoadingState} from '../../../ui';

interface AccountLoadingProps {
  errorMessage: string | null;
  onRetry(): void;
}

export function AccountLoading({
  errorMessage,
  onRetry,
}: AccountLoadingProps): ReactElement {
  return (
    <Screen header={<TabHeader title="Sotto" />}>
      {errorMessage ? (
        <ErrorState message={errorMessage} onRetry={onRetry} />
      ) : (
        <LoadingState onRetry={onRetry} />
      )}
    </Screen>
  );
}
