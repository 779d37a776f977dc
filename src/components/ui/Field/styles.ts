import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  label: {paddingHorizontal: spacing.xs},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  // A counter that leaves the message less than this width moves below it.
  message: {flexGrow: 1, flexBasis: '60%'},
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
