import {StyleSheet} from 'react-native';

import {spacing} from '../../../theme';

export const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter},
  placeholder: {flexGrow: 1},
  // Aligns the icon, rather than its touch target, with the gutter.
  menuButton: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});
