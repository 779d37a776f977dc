import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  rows: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs},
  divider: {borderTopWidth: sizes.hairline, borderTopColor: colors.divider},
});
