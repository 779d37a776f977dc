import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter},
  header: {paddingBottom: spacing.md},
  row: {paddingVertical: spacing.md},
});
