import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  sky: {flexGrow: 1, alignItems: 'center', marginTop: spacing.xxl},
  // The ratio keeps the ring above the bright horizon.
  spaceAboveRing: {flexGrow: 1},
  spaceBelowRing: {flexGrow: 4},
  // Breaks the sentence into two lines of similar length.
  tagline: {alignSelf: 'center', maxWidth: sizes.coverLarge},
  name: {paddingBottom: spacing.md},
});
