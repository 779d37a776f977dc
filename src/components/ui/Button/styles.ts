import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  small: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg},
  largeText: {paddingHorizontal: spacing.md, borderRadius: radii.cover},
  loading: {opacity: 1},
  inset: {
    opacity: 1,
    borderWidth: sizes.hairline,
    borderColor: colors.track,
    backgroundColor: colors.inset,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.primary},
  outline: {borderWidth: sizes.border, borderColor: colors.primary},
  tonal: {backgroundColor: colors.control},
  quiet: {minHeight: sizes.touchTarget},
  destructive: {
    backgroundColor: colors.errorSurface,
    borderWidth: sizes.border,
    borderColor: colors.error,
  },
});
