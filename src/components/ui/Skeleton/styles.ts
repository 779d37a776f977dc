import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  rows: {gap: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  block: {backgroundColor: colors.divider},
  thumbnail: {
    width: sizes.thumbnailLarge,
    height: sizes.thumbnailLarge,
    borderRadius: radii.thumbnail,
  },
  cover: {flex: 1, height: sizes.cover, borderRadius: radii.cover},
  lines: {flex: 1, gap: spacing.md, paddingVertical: spacing.sm},
  line: {height: spacing.md, borderRadius: radii.pill},
  longLine: {width: '72%'},
  shortLine: {width: '44%'},
});
