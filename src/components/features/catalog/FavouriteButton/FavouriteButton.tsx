import type {LibraryItem} from '@sotto/domain/catalog';
import type {ReactElement} from 'react';

import {useAccountScope} from '../../../../hooks/useAccountScope';
import {useToast} from '../../../../hooks/useToast';
import {saveFavourite} from '../../../../services/catalog/saveFavourite';
import {getErrorMessage} from '../../../../services/errors/getErrorMessage';
import {useAppSelector} from '../../../../store/typedHooks';
import {Icon, joinLabels, Touchable} from '../../../ui';
import {styles} from './styles';

interface FavouriteButtonProps {
  item: LibraryItem;
  variant: 'tonal' | 'quiet';
}

export function FavouriteButton({
  item,
  variant,
}: FavouriteButtonProps): ReactElement {
  const scope = useAccountScope();
  const {showErrorToast} = useToast();
  const isFavourite = useAppSelector(state =>
    state.catalog.favouriteIds.includes(item.id),
  );

  function toggleFavourite(): void {
    saveFavourite(scope, item.id, !isFavourite).catch(error =>
      showErrorToast(getErrorMessage(error)),
    );
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavourite}
      accessibilityLabel={joinLabels('Favorite', item.title)}
      style={[styles.button, variant === 'tonal' && styles.tonal]}
      onPress={toggleFavourite}>
      <Icon
        name="heart"
        isFilled={isFavourite}
        color={isFavourite ? 'accent' : 'text'}
      />
    </Touchable>
  );
}
