import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, useCallback} from 'react';
import {ScrollView} from 'react-native';

import {
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {ROUTES} from '../../../navigation/routes';
import type {SessionFilter} from '../../../services/sessions/sessionQueries';
import type {SessionSummary} from '../../../services/sessions/sessionSummary';
import {SessionRow} from './SessionRow';
import {styles} from './styles';
import {useSessionList} from './useSessionList';

// By default FlashList holds its position, which would hide a new session above the first row.
const SCROLL_ANCHORING = {disabled: true};

interface SessionListProps {
  filter: SessionFilter;
  onClearFilter(): void;
  onOpenMenu(session: SessionSummary): void;
}

export function SessionList({
  filter,
  onClearFilter,
  onOpenMenu,
}: SessionListProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {
    data: sessions,
    errorMessage,
    retry,
    loadNextPage,
  } = useSessionList(filter);
  const renderRow = useCallback(
    ({item}: ListRenderItemInfo<SessionSummary>) => (
      <SessionRow session={item} onOpenMenu={onOpenMenu} />
    ),
    [onOpenMenu],
  );

  function renderPlaceholder(): ReactElement {
    if (!sessions) {
      return errorMessage ? (
        <ErrorState message={errorMessage} onRetry={retry} />
      ) : (
        <LoadingState rowCount={6} onRetry={retry} />
      );
    }
    if (filter.modality || filter.status) {
      return (
        <EmptyState
          icon="search"
          title="No matches"
          message="None of your sessions fit these filters."
          action={{label: 'Show all sessions', onPress: onClearFilter}}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off"
          title="Nothing on this phone yet"
          message="Reconnect to see your sessions or create one."
        />
      );
    }
    return (
      <EmptyState
        artwork={{modality: 'meditation', seed: 'my-sessions', scene: 'lake'}}
        title="Start with your own words"
        message="Say what you want to change, and Sotto writes and voices a session for it."
        action={{
          label: 'Create a session',
          onPress: () => navigation.navigate(ROUTES.CREATE),
        }}
      />
    );
  }

  if (!sessions?.length) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.placeholder]}>
        {renderPlaceholder()}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={sessions}
      keyExtractor={session => session.id}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      indicatorStyle="white"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={
        errorMessage ? (
          <Notice
            variant="error"
            message={errorMessage}
            action={{label: 'Try again', onPress: retry}}
          />
        ) : null
      }
      onEndReached={loadNextPage}
    />
  );
}
