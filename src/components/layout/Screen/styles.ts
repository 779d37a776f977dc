import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background, overflow: 'hidden'},
  fill: {flex: 1},
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: {flexGrow: 1, paddingTop: spacing.sm},
  gutter: {paddingHorizontal: spacing.gutter},
  footerBackground: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.tabBar,
  },
});
