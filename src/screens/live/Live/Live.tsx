import {findFeaturedOccurrence} from '@sotto/domain/live';
import {SECOND_MS} from '@sotto/domain/time';
import type {ReactElement} from 'react';

import {PendingState} from '../../../components/features/app/PendingState';
import {Screen, ScreenHeader} from '../../../components/layout';
import {EmptyState, Skeleton} from '../../../components/ui';
import {useLiveEvents} from '../../../hooks/catalog/useCatalogResources';
import {useClockSync} from '../../../hooks/live/useClockSync';
import {useLiveOccurrences} from '../../../hooks/live/useLiveOccurrences';
import {useServerNow} from '../../../hooks/live/useServerClock';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {LiveRoom} from './LiveRoom';

export function Live(): ReactElement {
  const navigation = useAppNavigation();
  const events = useLiveEvents();
  const isOnline = useIsOnline();
  const nowMs = useServerNow(SECOND_MS);
  const occurrence = findFeaturedOccurrence(useLiveOccurrences(), nowMs);
  useClockSync(true);

  const header = <ScreenHeader title="Live" onBack={navigation.goBack} />;
  if (occurrence) {
    return (
      <LiveRoom
        key={occurrence.roomId}
        header={header}
        occurrence={occurrence}
        nowMs={nowMs}
      />
    );
  }
  return (
    <Screen header={header}>
      {events.data && isOnline && !events.errorMessage ? (
        <EmptyState
          icon="radio"
          title="Nothing scheduled yet"
          message="Live sessions run every morning and evening. The next one appears here as soon as it’s set."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      ) : (
        <PendingState
          resource={events}
          offlineMessage="Reconnect to see the schedule and join.">
          <Skeleton shape="ring" />
          <Skeleton rowCount={3} />
        </PendingState>
      )}
    </Screen>
  );
}
