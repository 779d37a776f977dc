import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    backgroundColor: colors.tabBar,
  },
  message: {flexShrink: 1},
});
