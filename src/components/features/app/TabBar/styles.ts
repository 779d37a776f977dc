import {StyleSheet} from 'react-native';

import {colors, gradients, sizes, spacing} from '../../../../theme';

export const TAB_ICON_SIZE = 24;

export const styles = StyleSheet.create({
  // Continues the last colour of the screen's gradient behind the mini-player.
  container: {backgroundColor: gradients.background.at(-1)},
  miniPlayer: {margin: spacing.sm},
  tabs: {flexDirection: 'row', backgroundColor: colors.tabBar},
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
  },
  unselectedTab: {opacity: 0.8},
});
