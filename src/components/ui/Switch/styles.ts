import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const THUMB_TRAVEL = 20;

export const styles = StyleSheet.create({
  target: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  track: {
    width: sizes.indicator + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: {backgroundColor: colors.accent},
  thumb: {
    width: sizes.indicator,
    height: sizes.indicator,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  thumbOn: {backgroundColor: colors.textOnPrimary},
});
