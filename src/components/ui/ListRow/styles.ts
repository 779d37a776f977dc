import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  inlineValue: {maxWidth: '40%', textAlign: 'right'},
});
