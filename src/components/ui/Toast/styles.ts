import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 24px 4px ${colors.backdrop}`,
  },
  error: {backgroundColor: colors.error},
  message: {flexShrink: 1},
});
