import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  fill: {flex: 1},
  // Holds the ring still as the caption changes.
  caption: {minHeight: sizes.coverSmall - spacing.sm},
  category: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
  selectedCategory: {backgroundColor: colors.primary},
});
