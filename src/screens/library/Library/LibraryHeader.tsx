import {MODALITIES} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {TabHeader} from '../../../components/layout';
import {
  Chip,
  ChipRow,
  IconButton,
  type IconName,
  TextField,
} from '../../../components/ui';
import {FILTER_LABELS, type LibraryFilter} from './libraryRows';
import type {LibraryModel} from './useLibrary';

const FILTERS: LibraryFilter[] = [
  'all',
  'favourites',
  ...MODALITIES,
  'downloaded',
];
const FILTER_ICONS: Partial<Record<LibraryFilter, IconName>> = {
  favourites: 'heart',
  downloaded: 'circle-arrow-down',
};

export function LibraryHeader({
  filter,
  setFilter,
  searchText,
  setSearchText,
}: LibraryModel): ReactElement {
  function openSearch(): void {
    setFilter('all');
    setSearchText('');
  }

  return (
    <>
      {searchText === null ? (
        <TabHeader
          title="Library"
          trailing={
            <IconButton
              icon="search"
              accessibilityLabel="Search"
              onPress={openSearch}
            />
          }
        />
      ) : (
        <TextField
          autoFocus
          isLabelHidden
          label="Search the library"
          placeholder="Sleep, money, worry…"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={searchText}
          onChangeText={setSearchText}
          trailing={
            <IconButton
              icon="x"
              variant="quiet"
              accessibilityLabel="Close search"
              onPress={() => setSearchText(null)}
            />
          }
        />
      )}
      <ChipRow isScrollable>
        {FILTERS.map(value => (
          <Chip
            key={value}
            label={FILTER_LABELS[value]}
            icon={FILTER_ICONS[value]}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
    </>
  );
}
