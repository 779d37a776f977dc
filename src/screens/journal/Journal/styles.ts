import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
  placeholder: {flexGrow: 1},
  item: {marginBottom: spacing.md},
});
