import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: `0 2px 12px 2px ${colors.inset}`,
  },
  error: {backgroundColor: colors.error},
  message: {flexShrink: 1},
});
