import type {ReactElement} from 'react';

import {OfflineState} from '../../../components/features/app/OfflineState';
import {PendingState} from '../../../components/features/app/PendingState';
import {EmptyState} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Resource} from '../../../hooks/useSubscription';
import {ROUTES} from '../../../navigation/routes';

interface SessionListPlaceholderProps {
  sessions: Resource<unknown>;
  isFiltered: boolean;
  onClearFilter(): void;
}

const OFFLINE_MESSAGE = 'Reconnect to see your sessions or create one.';

export function SessionListPlaceholder({
  sessions,
  isFiltered,
  onClearFilter,
}: SessionListPlaceholderProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  if (!sessions.data) {
    return (
      <PendingState resource={sessions} offlineMessage={OFFLINE_MESSAGE} />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        title="Nothing matches"
        message="None of your sessions fit these filters."
        action={{label: 'Show all sessions', onPress: onClearFilter}}
      />
    );
  }
  if (!isOnline) {
    return <OfflineState message={OFFLINE_MESSAGE} />;
  }
  return (
    <EmptyState
      artwork={{modality: 'meditation', seed: 'my-sessions', scene: 'lake'}}
      icon="audio-lines"
      title="Start with your own words"
      message="Say what you want to change, and Sotto makes a session for it."
      action={{
        label: 'Create a session',
        onPress: () => navigation.navigate(ROUTES.CREATE),
      }}
    />
  );
}
