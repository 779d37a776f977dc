import type {ReactElement} from 'react';

import {PendingState} from '../../../components/features/app/PendingState';
import {Screen, ScreenHeader} from '../../../components/layout';
import {EmptyState, Skeleton} from '../../../components/ui';
import {useResetClips} from '../../../hooks/catalog/useCatalogResources';
import {useStopFinishedItem} from '../../../hooks/playback/useStopFinishedItem';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ResetPlayer} from './ResetPlayer';

export function Reset(): ReactElement {
  const navigation = useAppNavigation();
  const clips = useResetClips();
  useStopFinishedItem();

  const header = (
    <ScreenHeader
      title="Reset"
      backVariant="close"
      onBack={navigation.goBack}
    />
  );
  if (clips.data?.length) {
    return <ResetPlayer header={header} clips={clips.data} />;
  }
  return (
    <Screen header={header}>
      {clips.data ? (
        <EmptyState
          icon="wind"
          title="No resets yet"
          message="They appear here as soon as they’re published. For now, breathe out slowly, for longer than you breathed in."
          action={{label: 'Done', onPress: navigation.goBack}}
        />
      ) : (
        <PendingState
          resource={clips}
          offlineMessage="Connect once, and resets stay on your phone from then on.">
          <Skeleton shape="ring" />
          <Skeleton shape="text" rowCount={2} />
        </PendingState>
      )}
    </Screen>
  );
}
