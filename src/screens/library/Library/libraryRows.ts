import {
  isNewItem,
  type LibraryItem,
  type Month,
  searchLibrary,
} from '@sotto/domain/catalog';
import {
  MODALITIES,
  type Modality,
  MODALITY_LABELS,
} from '@sotto/domain/scripts';

export type LibraryFilter = 'all' | 'favourites' | 'downloaded' | Modality;

export const FILTER_LABELS: Record<LibraryFilter, string> = {
  all: 'All',
  favourites: 'Favorites',
  downloaded: 'Downloaded',
  ...MODALITY_LABELS,
};

export type LibraryRow =
  | {type: 'new'; key: string; items: LibraryItem[]}
  | {type: 'group'; key: Modality; items: LibraryItem[]}
  | {type: 'item'; key: string; item: LibraryItem};

interface LibraryView {
  filter: LibraryFilter;
  searchText: string;
  month: Month;
  favouriteIds: string[];
  downloadedIds: string[];
}

function compareNewestFirst(first: LibraryItem, second: LibraryItem): number {
  return (
    (second.releaseMonth ?? '').localeCompare(first.releaseMonth ?? '') ||
    first.title.localeCompare(second.title)
  );
}

function matchesFilter(item: LibraryItem, view: LibraryView): boolean {
  switch (view.filter) {
    case 'all':
      return true;
    case 'favourites':
      return view.favouriteIds.includes(item.id);
    case 'downloaded':
      return view.downloadedIds.includes(item.id);
    default:
      return item.modality === view.filter;
  }
}

/** This month's items already lead the screen, so they come last in their own group. */
function groupItems(items: LibraryItem[], month: Month): LibraryRow[] {
  const newItems = items.filter(item => isNewItem(item, month));
  const earlierItems = items.filter(item => !isNewItem(item, month));
  return [
    {type: 'new' as const, key: 'new', items: newItems},
    ...MODALITIES.map(modality => ({
      type: 'group' as const,
      key: modality,
      items: [...earlierItems, ...newItems].filter(
        item => item.modality === modality,
      ),
    })),
  ].filter(row => row.items.length > 0);
}

/** Carousels by modality, or one row an item when a filter or a search applies. */
export function createLibraryRows(
  allItems: LibraryItem[],
  view: LibraryView,
): LibraryRow[] {
  const items = searchLibrary(allItems, view.searchText)
    .filter(item => matchesFilter(item, view))
    .sort(compareNewestFirst);
  return view.filter === 'all' && view.searchText.trim() === ''
    ? groupItems(items, view.month)
    : items.map(item => ({type: 'item', key: item.id, item}));
}
