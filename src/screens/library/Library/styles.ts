import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../../theme';

/** Leaves part of the next tile visible on every phone width. */
export const TILE_SIZE = sizes.coverSmall + spacing.xxl;

export const styles = StyleSheet.create({
  gutter: {paddingHorizontal: spacing.gutter},
  carousel: {paddingBottom: spacing.lg},
  sectionHeader: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  carouselContent: {
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter - spacing.md,
  },
  newCard: {width: sizes.coverLarge, marginRight: spacing.md},
  tile: {width: TILE_SIZE, marginRight: spacing.md, gap: spacing.xxs},
  tileTitle: {marginTop: spacing.sm},
});
