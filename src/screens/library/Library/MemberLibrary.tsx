import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Screen} from '../../../components/layout';
import {ModalityCarousel, NewItemsCarousel} from './LibraryCarousels';
import {LibraryEmpty} from './LibraryEmpty';
import {LibraryHeader} from './LibraryHeader';
import {LibraryItemRow} from './LibraryItemRow';
import type {LibraryRow} from './libraryRows';
import {styles} from './styles';
import {useLibrary} from './useLibrary';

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
      <FlashList
        // A new filter starts at the top.
        key={library.filter}
        data={library.rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        // Carousels are not recycled, so each keeps its own scroll position.
        getItemType={row => (row.type === 'item' ? row.type : row.key)}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <View style={styles.empty}>
            <LibraryEmpty {...library} />
          </View>
        }
      />
    </Screen>
  );
}
