import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  sky: {flexGrow: 1, alignItems: 'center', marginTop: spacing.xxl},
  // The ratio keeps the ring above the bright horizon.
  spaceAboveRing: {flexGrow: 1},
  spaceBelowRing: {flexGrow: 4},
  name: {paddingBottom: spacing.md},
});
