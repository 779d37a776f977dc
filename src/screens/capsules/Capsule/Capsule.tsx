import {capsuleSchema, getCapsulePath} from '@sotto/domain/capsules';
import type {ReactElement} from 'react';

import {PendingState} from '../../../components/features/app/PendingState';
import {WRITING_ARTWORK} from '../../../components/features/capsules/capsuleArtwork';
import {Screen, ScreenHeader} from '../../../components/layout';
import {EmptyState, Skeleton} from '../../../components/ui';
import {useCapsules} from '../../../hooks/capsules/useCapsules';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDocument} from '../../../hooks/useDocument';
import type {Resource} from '../../../hooks/useSubscription';
import type {ScreenProps} from '../../../navigation/routes';
import {ArrivedCapsule} from './ArrivedCapsule';
import {SealedCapsule} from './SealedCapsule';

function CapsulePlaceholder(resource: Resource<unknown>): ReactElement {
  const navigation = useAppNavigation();

  return resource.data === null ? (
    <EmptyState
      artwork={WRITING_ARTWORK}
      icon="mail"
      title="No longer here"
      message="This letter may have been deleted."
      action={{label: 'Go back', onPress: navigation.goBack}}
    />
  ) : (
    <PendingState
      resource={resource}
      offlineMessage="This letter will load when you’re back online.">
      <Skeleton shape="card" rowCount={1} />
      <Skeleton shape="text" rowCount={2} />
    </PendingState>
  );
}

function CapsuleLoader({capsuleId}: {capsuleId: string}): ReactElement {
  const navigation = useAppNavigation();
  const {uid} = useAccountScope();
  const resource = useDocument(getCapsulePath(uid, capsuleId), capsuleSchema);
  const capsule = useCapsules(resource.data ? [resource.data] : []).find(
    ({id}) => id === capsuleId,
  );
  if (!capsule) {
    return (
      <Screen
        header={
          <ScreenHeader title="Time capsule" onBack={navigation.goBack} />
        }>
        <CapsulePlaceholder {...resource} />
      </Screen>
    );
  }
  return capsule.status === 'sealed' ? (
    <SealedCapsule capsule={capsule} />
  ) : (
    <ArrivedCapsule capsule={capsule} />
  );
}

export function Capsule({route}: ScreenProps<'Capsule'>): ReactElement {
  // A notification tap can change `capsuleId` in place. The key discards the previous body.
  const {capsuleId} = route.params;
  return <CapsuleLoader key={capsuleId} capsuleId={capsuleId} />;
}
