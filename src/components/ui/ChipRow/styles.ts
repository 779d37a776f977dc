import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  scroll: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter},
  scrollContent: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
});
