import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../../../../theme';

const MARKER_SIZE = sizes.touchTarget;

export const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  outerHalo: {width: '100%', opacity: 0.2},
  innerHalo: {width: '62%', opacity: 0.38},
  dot: {width: '32%'},
});
