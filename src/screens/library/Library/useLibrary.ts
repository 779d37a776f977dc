import {getMonth, type LibraryItem} from '@sotto/domain/catalog';
import {MINUTE_MS} from '@sotto/domain/time';
import {useMemo, useState, useSyncExternalStore} from 'react';

import {useProfile} from '../../../hooks/account/useProfile';
import {useLibraryItems} from '../../../hooks/catalog/useCatalogResources';
import {useAudioServices} from '../../../hooks/playback/useAudioServices';
import {useNow} from '../../../hooks/useNow';
import type {Resource} from '../../../hooks/useSubscription';
import {useAppSelector} from '../../../store/typedHooks';
import {
  createLibraryRows,
  type LibraryFilter,
  type LibraryRow,
} from './libraryRows';

export interface LibraryModel {
  resource: Resource<LibraryItem[]>;
  rows: LibraryRow[];
  filter: LibraryFilter;
  setFilter(filter: LibraryFilter): void;
  /** Null while the search field is closed. */
  searchText: string | null;
  setSearchText(searchText: string | null): void;
}

function useDownloadedIds(items: LibraryItem[] = []): string[] {
  const {downloads} = useAudioServices();
  // A string snapshot compares by value, so download progress causes no render.
  const joinedIds = useSyncExternalStore(downloads.state.subscribe, () =>
    items
      .filter(
        item => downloads.getDownload(item.audioPath).status === 'downloaded',
      )
      .map(item => item.id)
      .join(),
  );
  return useMemo(() => joinedIds.split(','), [joinedIds]);
}

export function useLibrary(): LibraryModel {
  const resource = useLibraryItems();
  const favouriteIds = useAppSelector(state => state.catalog.favouriteIds);
  const downloadedIds = useDownloadedIds(resource.data);
  const month = getMonth(useNow(MINUTE_MS), useProfile().timezone);
  const [filter, setFilter] = useState<LibraryFilter>('all');
  const [searchText, setSearchText] = useState<string | null>(null);

  const rows = useMemo(
    () =>
      createLibraryRows(resource.data ?? [], {
        filter,
        searchText: searchText ?? '',
        month,
        favouriteIds,
        downloadedIds,
      }),
    [resource.data, filter, searchText, month, favouriteIds, downloadedIds],
  );
  return {resource, rows, filter, setFilter, searchText, setSearchText};
}
