import {StyleSheet} from 'react-native';

import {spacing} from '../../../../theme';

export const styles = StyleSheet.create({
  // The top padding is room for the halo, which a scroll view would clip.
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: spacing.xxl + spacing.sm,
    paddingBottom: spacing.lg,
  },
  value: {fontVariant: ['tabular-nums']},
});
