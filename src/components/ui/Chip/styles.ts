import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  target: {maxWidth: '100%', paddingVertical: spacing.xxs},
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.control,
  },
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
});
