import {canWriteJournal} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {useMembership} from '../../../../hooks/account/useMembership';
import {useAppNavigation} from '../../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {ROUTES} from '../../../../navigation/routes';
import {Stack} from '../../../layout';
import {
  Skeleton,
  CoverCard,
  EmptyState,
  ErrorNotice,
  ErrorState,
  IconButton,
  LoadingState,
} from '../../../ui';
import {MembershipLock} from '../../membership/MembershipLock';
import {WRITING_ARTWORK} from '../capsuleArtwork';
import {styles} from './styles';
import type {CapsuleListModel} from './useCapsuleList';

export function ListHeader({
  errorMessage,
  retry,
}: CapsuleListModel): ReactElement {
  const navigation = useAppNavigation();
  const openEditor = (): void => navigation.navigate(ROUTES.CAPSULE_EDITOR);
  return (
    <Stack gap="md" style={styles.item}>
      <ErrorNotice message={errorMessage} onRetry={retry} />
      <CoverCard
        artwork={WRITING_ARTWORK}
        title="Dear future you"
        subtitle="Write a letter and seal it"
        onPress={openEditor}
        trailing={
          <IconButton
            icon="feather"
            variant="primary"
            accessibilityLabel="Write a letter"
            onPress={openEditor}
          />
        }
      />
    </Stack>
  );
}

export function ListPlaceholder({
  isLoaded,
  errorMessage,
  retry,
}: CapsuleListModel): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  if (!canWriteJournal(useMembership().status)) {
    return <MembershipLock feature="capsules" />;
  }
  if (errorMessage) {
    return <ErrorState message={errorMessage} onRetry={retry} />;
  }
  if (!isLoaded && isOnline) {
    return (
      <LoadingState onRetry={retry}>
        <Skeleton shape="card" rowCount={1} />
        <Skeleton rowCount={3} />
      </LoadingState>
    );
  }
  return (
    <EmptyState
      artwork={WRITING_ARTWORK}
      icon="mail"
      title="Dear future you"
      message={
        isLoaded
          ? 'Seal a letter today. It comes back on the morning you choose.'
          : 'Your letters will load when you’re back online. You can start a new one now.'
      }
      action={{
        label: 'Write a letter',
        onPress: () => navigation.navigate(ROUTES.CAPSULE_EDITOR),
      }}
    />
  );
}
