import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {useIsOnline} from '../../../../hooks/useIsOnline';
import type {Resource} from '../../../../hooks/useSubscription';
import {EmptyState, ErrorState, LoadingState} from '../../../ui';
import {styles} from './styles';

function renderState(
  {data, errorMessage, retry}: Resource<unknown>,
  isOnline: boolean,
): ReactElement {
  if (data === null) {
    return (
      <EmptyState
        icon="scroll-text"
        message="There’s no script for this session."
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        message="This script isn’t on your phone yet. Reconnect to read it."
      />
    );
  }
  return errorMessage ? (
    <ErrorState message={errorMessage} onRetry={retry} />
  ) : (
    <LoadingState shape="text" onRetry={retry} />
  );
}

/** Stands in for a script that is loading, missing or out of reach. */
export function ScriptPlaceholder({
  resource,
}: {
  resource: Resource<unknown>;
}): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {renderState(resource, isOnline)}
    </ScrollView>
  );
}
