import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
  },
  info: {backgroundColor: colors.surface, borderColor: colors.surfaceBorder},
  error: {
    backgroundColor: colors.errorSurface,
    borderColor: colors.errorBorder,
  },
  content: {flex: 1, gap: spacing.xs},
  action: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
