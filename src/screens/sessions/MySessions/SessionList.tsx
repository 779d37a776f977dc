import type {ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, useCallback} from 'react';

import {ScreenList} from '../../../components/layout';
import {ErrorNotice} from '../../../components/ui';
import type {SessionFilter} from '../../../services/sessions/sessionQueries';
import type {SessionSummary} from '../../../services/sessions/sessionSummary';
import {SessionListPlaceholder} from './SessionListPlaceholder';
import {SessionRow} from './SessionRow';
import {useSessionList} from './useSessionList';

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
  const sessions = useSessionList(filter);
  const renderRow = useCallback(
    ({item}: ListRenderItemInfo<SessionSummary>) => (
      <SessionRow session={item} onOpenMenu={onOpenMenu} />
    ),
    [onOpenMenu],
  );

  return (
    <ScreenList
      data={sessions.data}
      keyExtractor={session => session.id}
      renderItem={renderRow}
      onEndReached={sessions.loadNextPage}
      ListHeaderComponent={
        <ErrorNotice message={sessions.errorMessage} onRetry={sessions.retry} />
      }
      placeholder={
        <SessionListPlaceholder
          sessions={sessions}
          isFiltered={Boolean(filter.modality || filter.status)}
          onClearFilter={onClearFilter}
        />
      }
    />
  );
}
