import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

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
    borderWidth: sizes.hairline,
    borderColor: colors.track,
    backgroundColor: colors.elevated,
    boxShadow: `0 4px 24px 4px ${colors.backdrop}`,
  },
  message: {flexShrink: 1},
});
