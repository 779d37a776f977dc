import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
  },
  circle: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  halo: {backgroundColor: colors.halo},
  ring: {
    borderWidth: sizes.borderThick,
    borderColor: colors.primary,
    boxShadow: `0 0 28px 2px ${colors.glow}, inset 0 0 24px -4px ${colors.glow}`,
  },
});
