import type {LibraryItem} from '@sotto/domain/catalog';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {FavouriteButton} from '../../../components/features/catalog/FavouriteButton';
import {MediaRow} from '../../../components/ui';
import {useDownload} from '../../../hooks/playback/useDownload';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ROUTES} from '../../../navigation/routes';
import {formatItemSummary} from '../../../services/catalog/formatCatalogItem';
import {styles} from './styles';

export function LibraryItemRow({item}: {item: LibraryItem}): ReactElement {
  const navigation = useAppNavigation();
  const isDownloaded = useDownload(item.audioPath).status === 'downloaded';
  return (
    <View style={styles.gutter}>
      <MediaRow
        artwork={{modality: item.modality, seed: item.id}}
        title={item.title}
        subtitle={`${formatItemSummary(item)}${isDownloaded ? ' · Downloaded' : ''}`}
        trailing={<FavouriteButton item={item} variant="quiet" />}
        onPress={() =>
          navigation.navigate(ROUTES.LIBRARY_ITEM, {itemId: item.id})
        }
      />
    </View>
  );
}
