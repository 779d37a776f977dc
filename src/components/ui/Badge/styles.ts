import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  target: {alignItems: 'flex-start', justifyContent: 'center'},
  badge: {
    minHeight: sizes.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  highlighted: {backgroundColor: colors.highlight},
  label: {flexShrink: 1, paddingHorizontal: spacing.xxs},
});
