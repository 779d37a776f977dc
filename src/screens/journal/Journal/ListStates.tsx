import {canWriteJournal, type Reflection} from '@sotto/domain/practice';
import type {ReactElement} from 'react';

import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {EVENING_ARTWORK} from '../../../components/features/practice/practiceArtwork';
import {
  Skeleton,
  EmptyState,
  ErrorNotice,
  ErrorState,
  LoadingState,
  Notice,
} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {PAGE_SIZE} from '../../../hooks/usePagedQuery';
import type {Resource} from '../../../hooks/useSubscription';
import {ROUTES} from '../../../navigation/routes';

interface ListStateProps {
  pages: Resource<Reflection[]>;
}

/** What the list shows while it has no rows. */
export function ListPlaceholder({pages}: ListStateProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {status} = useMembership();
  if (!canWriteJournal(status)) {
    return <MembershipLock feature="journal" />;
  }
  if (pages.errorMessage) {
    return <ErrorState message={pages.errorMessage} onRetry={pages.retry} />;
  }
  if (pages.data === undefined && isOnline) {
    return (
      <LoadingState onRetry={pages.retry}>
        <Skeleton shape="card" rowCount={1} />
        <Skeleton shape="smallCard" rowCount={2} />
      </LoadingState>
    );
  }
  return (
    <EmptyState
      artwork={EVENING_ARTWORK}
      icon="moon-star"
      title="One question an evening"
      message={
        pages.data
          ? 'Your answers gather here, to reread whenever you like.'
          : 'Your answers will load when you’re back online. You can write today’s now.'
      }
      action={{
        label: 'Write today’s reflection',
        onPress: () => navigation.navigate(ROUTES.REFLECTION),
      }}
    />
  );
}

/** Says why older rows may be missing. */
export function ListFooter({
  pages,
  rowCount,
}: ListStateProps & {rowCount: number}): ReactElement | null {
  const isOnline = useIsOnline();
  if (pages.errorMessage) {
    return <ErrorNotice message={pages.errorMessage} onRetry={pages.retry} />;
  }
  if (!isOnline && rowCount >= PAGE_SIZE) {
    return (
      <Notice
        icon="cloud-off"
        message="Any older reflections will load when you’re back online."
      />
    );
  }
  return null;
}
