import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.thumbnail,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.elevated,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  text: {flex: 1},
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.border,
    backgroundColor: colors.accent,
    transformOrigin: 'left',
  },
});
