import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  list: {maxWidth: '100%', gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flexShrink: 1},
});
