import type {ReactElement} from 'react';
import {View} from 'react-native';

import {radii, sizes} from '../../../theme';
import {Artwork, type ArtworkSource} from '../Artwork';
import {styles} from './styles';

const CORNER_RATIO = radii.thumbnail / sizes.thumbnailLarge;

interface ThumbnailProps {
  artwork: ArtworkSource;
  size?: number;
}

export function Thumbnail({
  artwork,
  size = sizes.thumbnailLarge,
}: ThumbnailProps): ReactElement {
  const borderRadius = Math.min(size * CORNER_RATIO, radii.card);
  return (
    <View style={[styles.thumbnail, {width: size, height: size, borderRadius}]}>
      <Artwork
        {...artwork}
        detail={size > sizes.controlLarge ? 'cover' : 'thumbnail'}
      />
    </View>
  );
}
