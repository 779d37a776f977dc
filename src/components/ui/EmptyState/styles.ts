import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  halo: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.halo,
  },
  artwork: {borderRadius: radii.pill, overflow: 'hidden'},
  icon: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  text: {width: '100%', maxWidth: sizes.message, gap: spacing.sm},
  action: {maxWidth: '100%', paddingHorizontal: spacing.xxl},
});
