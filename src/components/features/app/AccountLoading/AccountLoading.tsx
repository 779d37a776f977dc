import {type ReactElement, useState} from 'react';

import {Screen, TabHeader} from '../../../layout';
import {Button, ErrorState, LoadingState, Skeleton} from '../../../ui';
import {SignOutSheet} from '../../account/SignOutSheet';

interface AccountLoadingProps {
  errorMessage: string | null;
  onRetry(): void;
}

export function AccountLoading({
  errorMessage,
  onRetry,
}: AccountLoadingProps): ReactElement {
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen
      header={<TabHeader title="Sotto" />}
      footer={
        errorMessage && (
          <Button
            label="Sign out"
            variant="quiet"
            onPress={() => setIsSigningOut(true)}
          />
        )
      }>
      {errorMessage ? (
        <ErrorState message={errorMessage} onRetry={onRetry} />
      ) : (
        <LoadingState onRetry={onRetry}>
          <Skeleton shape="card" rowCount={1} />
          <Skeleton rowCount={3} />
        </LoadingState>
      )}
      <SignOutSheet
        isVisible={isSigningOut}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}
