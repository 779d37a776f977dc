import {capsuleSchema, getCapsulePath} from '@sotto/domain/capsules';
import type {ReactElement} from 'react';

import {WRITING_ARTWORK} from '../../../components/features/capsules/capsuleArtwork';
import {Screen, ScreenHeader} from '../../../components/layout';
import {EmptyState, ErrorState, LoadingState} from '../../../components/ui';
import {useCapsules} from '../../../hooks/capsules/useCapsules';
import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDocument} from '../../../hooks/useDocument';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {Resource} from '../../../hooks/useSubscription';
import type {ScreenProps} from '../../../navigation/routes';
import {ArrivedCapsule} from './ArrivedCapsule';
import {SealedCapsule} from './SealedCapsule';

function CapsulePlaceholder({
  data,
  errorMessage,
  retry,
}: Resource<unknown>): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  if (errorMessage) {
    return <ErrorState message={errorMessage} onRetry={retry} />;
  }
  if (data === undefined && isOnline) {
    return <LoadingState shape="card" rowCount={1} onRetry={retry} />;
  }
  return (
    <EmptyState
      artwork={WRITING_ARTWORK}
      icon="mail"
      message={
        data === null
          ? 'This letter isn’t here. It may have been deleted.'
          : 'This letter will load when you’re back online.'
      }
      action={{label: 'Go back', onPress: navigation.goBack}}
    />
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
