import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  card: {paddingRight: spacing.lg},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  cardContent: {paddingLeft: spacing.md, paddingVertical: spacing.md},
  textCardContent: {paddingLeft: spacing.lg},
  icon: {width: sizes.thumbnail, alignItems: 'center'},
});
