import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: {flexGrow: 1, flexShrink: 1},
  action: {alignItems: 'flex-end', justifyContent: 'center'},
});
