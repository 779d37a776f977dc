import {StyleSheet} from 'react-native';

import {colors, envelopeColors, radii, sizes, spacing} from '../../../../theme';

export const WIDTH = 232;
export const HEIGHT = 150;
export const FLAP_HEIGHT = 92;

export const styles = StyleSheet.create({
  envelope: {
    alignSelf: 'center',
    width: WIDTH,
    height: HEIGHT,
    borderBottomLeftRadius: radii.small,
    borderBottomRightRadius: radii.small,
    backgroundColor: envelopeColors.lining,
    boxShadow: `0 0 56px 0 ${colors.glow}`,
  },
  pocket: {
    ...StyleSheet.absoluteFill,
    borderBottomLeftRadius: radii.small,
    borderBottomRightRadius: radii.small,
    overflow: 'hidden',
  },
  openFlap: {position: 'absolute', bottom: HEIGHT, transformOrigin: 'bottom'},
  closedFlap: {position: 'absolute', top: 0, transformOrigin: 'top'},
  sheet: {
    flex: 1,
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.small,
    backgroundColor: envelopeColors.sheet,
  },
  ruling: {
    height: sizes.track,
    borderRadius: radii.pill,
    backgroundColor: envelopeColors.ruling,
  },
  seal: {
    position: 'absolute',
    top: FLAP_HEIGHT - spacing.sm - sizes.control / 2,
    left: (WIDTH - sizes.control) / 2,
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.ringStroke,
    borderColor: envelopeColors.wax,
    backgroundColor: envelopeColors.waxEdge,
    boxShadow: `0 3px 6px 1px ${envelopeColors.shadow}`,
  },
});
