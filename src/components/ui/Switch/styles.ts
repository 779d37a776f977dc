import {StyleSheet} from 'react-native';

import {opacities, colors, radii, sizes, spacing} from '../../../theme';

export const THUMB_TRAVEL = 20;

export const styles = StyleSheet.create({
  // The label can say why the switch is disabled, so only the track fades.
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    opacity: 1,
  },
  disabled: {opacity: opacities.disabled},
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
