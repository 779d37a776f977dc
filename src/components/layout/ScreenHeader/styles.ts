import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  leading: {minWidth: sizes.touchTarget, flexShrink: 1},
  title: {flex: 1, minWidth: '25%'},
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
