import {FlashList} from '@shopify/flash-list';
import type {LibraryItem} from '@sotto/domain/catalog';
import {type Modality, MODALITY_LABELS} from '@sotto/domain/scripts';
import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';

import {
  AppText,
  CoverCard,
  joinLabels,
  SectionHeader,
  Thumbnail,
  Touchable,
} from '../../../components/ui';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {
  formatItemLength,
  formatItemSummary,
} from '../../../services/catalog/formatCatalogItem';
import {styles, TILE_SIZE} from './styles';

interface CardProps {
  item: LibraryItem;
  onPress(): void;
}

function NewItemCard({item, onPress}: CardProps): ReactElement {
  return (
    <CoverCard
      artwork={{modality: item.modality, seed: item.id}}
      title={item.title}
      subtitle={formatItemSummary(item)}
      style={styles.newCard}
      onPress={onPress}
    />
  );
}

function ItemTile({item, onPress}: CardProps): ReactElement {
  const length = formatItemLength(item);
  return (
    <Touchable
      accessibilityLabel={joinLabels(item.title, length)}
      style={styles.tile}
      onPress={onPress}>
      <Thumbnail
        artwork={{modality: item.modality, seed: item.id}}
        size={TILE_SIZE}
      />
      <AppText variant="label" numberOfLines={3} style={styles.tileTitle}>
        {item.title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {length}
      </AppText>
    </Touchable>
  );
}

interface CarouselProps {
  header: ReactElement;
  items: LibraryItem[];
  Card: ComponentType<CardProps>;
}

function Carousel({header, items, Card}: CarouselProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.carousel}>
      <View style={styles.sectionHeader}>{header}</View>
      <FlashList
        horizontal
        data={items}
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.carouselContent}
        renderItem={({item}) => (
          <Card
            item={item}
            onPress={() =>
              navigation.navigate(ROUTES.LIBRARY_ITEM, {itemId: item.id})
            }
          />
        )}
      />
    </View>
  );
}

export function NewItemsCarousel({
  items,
}: {
  items: LibraryItem[];
}): ReactElement {
  return (
    <Carousel
      header={<SectionHeader title="New this month" />}
      items={items}
      Card={NewItemCard}
    />
  );
}

interface ModalityCarouselProps {
  modality: Modality;
  items: LibraryItem[];
  onSeeAll(): void;
}

export function ModalityCarousel({
  modality,
  items,
  onSeeAll,
}: ModalityCarouselProps): ReactElement {
  const header = (
    <SectionHeader
      title={MODALITY_LABELS[modality]}
      action={{label: 'See all', onPress: onSeeAll}}
    />
  );
  return <Carousel header={header} items={items} Card={ItemTile} />;
}
