import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Screen, ScreenList} from '../../../components/layout';
import {SectionHeader, useAnnouncement} from '../../../components/ui';
import {formatCount} from '../../../services/format/formatCount';
import {ModalityCarousel, NewItemsCarousel} from './LibraryCarousels';
import {LibraryEmpty} from './LibraryEmpty';
import {LibraryHeader} from './LibraryHeader';
import {LibraryItemRow} from './LibraryItemRow';
import {FILTER_LABELS, type LibraryRow} from './libraryRows';
import {styles} from './styles';
import {type LibraryModel, useLibrary} from './useLibrary';

function ResultsHeader({filter, rows}: LibraryModel): ReactElement {
  const caption = formatCount(rows.length, 'session');
  useAnnouncement(caption);
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader
        title={filter === 'all' ? 'Results' : FILTER_LABELS[filter]}
        caption={caption}
      />
    </View>
  );
}

export function MemberLibrary(): ReactElement {
  const library = useLibrary();

  function renderRow({item: row}: {item: LibraryRow}): ReactElement {
    switch (row.type) {
      case 'new':
        return <NewItemsCarousel items={row.items} />;
      case 'group':
        return (
          <ModalityCarousel
            modality={row.key}
            items={row.items}
            onSeeAll={() => library.setFilter(row.key)}
          />
        );
      case 'item':
        return <LibraryItemRow item={row.item} />;
    }
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      hasGutter={false}
      header={<LibraryHeader {...library} />}>
      <ScreenList
        // A new filter starts at the top.
        key={library.filter}
        data={library.rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        // Carousels are not recycled, so each keeps its own scroll position.
        getItemType={row => (row.type === 'item' ? row.type : row.key)}
        hasGutter={false}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          library.rows[0]?.type === 'item' ? (
            <ResultsHeader {...library} />
          ) : null
        }
        placeholder={<LibraryEmpty {...library} />}
      />
    </Screen>
  );
}
