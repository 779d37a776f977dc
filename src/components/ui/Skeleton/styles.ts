import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  rows: {gap: spacing.lg},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  block: {backgroundColor: colors.divider},
  thumbnail: {
    width: sizes.thumbnailLarge,
    height: sizes.thumbnailLarge,
    borderRadius: radii.thumbnail,
  },
  cover: {flex: 1, height: sizes.cover, borderRadius: radii.cover},
  smallCover: {height: sizes.coverSmall, borderRadius: radii.card},
  outgoingBubble: {
    alignSelf: 'flex-end',
    width: '60%',
    height: sizes.touchTarget,
    borderRadius: radii.card,
    borderBottomRightRadius: radii.small,
  },
  incomingBubble: {
    width: '80%',
    height: sizes.controlLarge,
    borderRadius: radii.card,
    borderBottomLeftRadius: radii.small,
  },
  largeCover: {height: sizes.coverLarge},
  ring: {
    width: '58%',
    aspectRatio: 1,
    marginVertical: spacing.xxl,
    borderRadius: radii.pill,
    borderWidth: sizes.ringStroke,
    borderColor: colors.divider,
  },
  lines: {flex: 1, gap: spacing.md, paddingVertical: spacing.sm},
  line: {height: spacing.md, borderRadius: radii.pill},
  longLine: {width: '72%'},
  shortLine: {width: '44%'},
});
