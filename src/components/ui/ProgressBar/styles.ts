import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../../../theme';

export const styles = StyleSheet.create({
  track: {
    height: sizes.track,
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: {flex: 1, transformOrigin: 'left'},
});
