import type {ReactElement} from 'react';

import {LoadingState, Notice} from '../../../components/ui';
import {useEnrollmentSync} from '../../../hooks/practice/useEnrollmentSync';
import {useIsOnline} from '../../../hooks/useIsOnline';

/** Shown until the enrollment has been read once. It has its own listener, so that it can retry. */
export function PendingTodayCard(): ReactElement {
  const {errorMessage, retry} = useEnrollmentSync();
  const isOnline = useIsOnline();
  if (errorMessage) {
    return (
      <Notice
        variant="error"
        title="Your program didn’t load"
        message={errorMessage}
        action={{label: 'Try again', onPress: retry}}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-off"
        message="Your program will load when you’re back online."
      />
    );
  }
  return <LoadingState shape="largeCard" onRetry={retry} />;
}
