import type {ReactElement} from 'react';

import {PendingState} from '../../../components/features/app/PendingState';
import {EmptyState, Skeleton} from '../../../components/ui';
import type {LibraryModel} from './useLibrary';

const EMPTY_STATES = {
  search: {
    icon: 'search',
    title: 'Nothing matches',
    message: 'Try a shorter word, or a feeling such as worry or calm.',
  },
  favourites: {
    icon: 'heart',
    title: 'No favorites yet',
    message: 'Tap the heart on a session to keep it here.',
  },
  downloaded: {
    icon: 'download',
    title: 'Nothing downloaded',
    message:
      'Sessions you download or play stay on your phone for offline listening.',
  },
  unpublished: {
    icon: 'library',
    title: 'Nothing here yet',
    message: 'New sessions appear here as soon as they’re published.',
  },
} as const;

function getEmptyReason({
  filter,
  searchText,
}: LibraryModel): keyof typeof EMPTY_STATES {
  if (searchText?.trim()) {
    return 'search';
  }
  return filter === 'favourites' || filter === 'downloaded'
    ? filter
    : 'unpublished';
}

export function LibraryEmpty(library: LibraryModel): ReactElement {
  const {resource, setFilter, setSearchText} = library;
  if (resource.data === undefined) {
    return (
      <PendingState
        resource={resource}
        offlineMessage="Reconnect to browse the library.">
        <Skeleton shape="card" rowCount={1} />
        <Skeleton shape="grid" />
      </PendingState>
    );
  }

  function showAllItems(): void {
    setFilter('all');
    setSearchText(null);
  }

  return (
    <EmptyState
      {...EMPTY_STATES[getEmptyReason(library)]}
      action={
        resource.data.length > 0
          ? {label: 'Browse everything', onPress: showAllItems}
          : undefined
      }
    />
  );
}
