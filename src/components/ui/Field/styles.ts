import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  label: {paddingHorizontal: spacing.xs},
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  message: {flex: 1},
});

/** The outlined pill that every input shares. */
export const inputFrameStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: sizes.control / 2,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
});
