import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../../theme';

export const styles = StyleSheet.create({
  steps: {flexDirection: 'row', gap: spacing.sm},
  step: {
    flex: 1,
    height: sizes.track,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  reached: {backgroundColor: colors.primary},
});
