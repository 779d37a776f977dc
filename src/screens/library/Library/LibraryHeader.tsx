import {MODALITIES, MODALITY_LABELS} from '@sotto/domain/scripts';
import type {ReactElement} from 'react';

import {TabHeader} from '../../../components/layout';
import {
  Chip,
  ChipRow,
  IconButton,
  type IconName,
  TextField,
} from '../../../components/ui';
import type {LibraryFilter} from './libraryRows';
import type {LibraryModel} from './useLibrary';

const FILTERS: {value: LibraryFilter; label: string; icon?: IconName}[] = [
  {value: 'all', label: 'All'},
  {value: 'favourites', label: 'Favorites', icon: 'heart'},
  ...MODALITIES.map(value => ({value, label: MODALITY_LABELS[value]})),
  {value: 'downloaded', label: 'Downloaded', icon: 'circle-arrow-down'},
];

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
        {FILTERS.map(({value, ...chipProps}) => (
          <Chip
            key={value}
            {...chipProps}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
    </>
  );
}
