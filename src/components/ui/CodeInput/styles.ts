import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  cells: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
  },
  // Covers the cells to take focus and paste. iOS sends no touches below 0.01 opacity.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
});
