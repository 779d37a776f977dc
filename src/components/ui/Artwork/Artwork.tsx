import {memo, useState, type ReactElement} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import Svg from 'react-native-svg';

import {DiscLayer} from './DiscLayer';
import {createLandscape} from './geometry/createLandscape';
import type {
  ArtworkDetail,
  ArtworkScrim,
  ArtworkSource,
} from './geometry/types';
import {ShapeLayer} from './ShapeLayer';
import {styles} from './styles';

/** Used until the first layout. A square thumbnail therefore renders only once. */
const INITIAL_ASPECT_RATIOS = {thumbnail: 1, cover: 1, full: 0.45};
const ASPECT_RATIO_STEPS_PER_UNIT = 20;

interface ArtworkProps extends ArtworkSource {
  detail?: ArtworkDetail;
  scrim?: ArtworkScrim;
}

function ArtworkView({
  detail = 'cover',
  ...options
}: ArtworkProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIOS[detail]);
  const {canvas, backgroundShapes, disc, foregroundShapes} = createLandscape({
    ...options,
    detail,
    aspectRatio,
  });

  function handleLayout(event: LayoutChangeEvent): void {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      const stepCount = Math.round(
        (width / height) * ASPECT_RATIO_STEPS_PER_UNIT,
      );
      setAspectRatio(Math.max(stepCount, 1) / ASPECT_RATIO_STEPS_PER_UNIT);
    }
  }

  return (
    <View aria-hidden style={styles.artwork} onLayout={handleLayout}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${canvas.width} ${canvas.height}`}
        preserveAspectRatio="xMidYMid slice">
        {backgroundShapes.map((shape, index) => (
          <ShapeLayer key={index} shape={shape} />
        ))}
        {disc && <DiscLayer disc={disc} color={canvas.palette.disc} />}
        {foregroundShapes.map((shape, index) => (
          <ShapeLayer key={index} shape={shape} />
        ))}
      </Svg>
    </View>
  );
}

/** A seeded landscape that fills its parent. The parent sets the size and clips the corners. */
export const Artwork = memo(ArtworkView);
